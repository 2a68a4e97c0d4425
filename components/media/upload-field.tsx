import { mdiCameraOutline, mdiImageOutline, mdiTrayArrowUp } from '@mdi/js';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaKind } from '@/domain/media/records';
import { errorText } from '@/localization/error-text';

import { pickDocument, type PickedFile, pickPicture, pickVideo } from './pick';
import { UploadPreview } from './upload-preview';
import { useUpload } from './use-upload';
import { type BoundFieldProps, Field } from '../forms/field';
import { Notice } from '../patterns/notice';
import { Button } from '../primitives/button';
import { ProgressBar } from '../primitives/progress';
import { Text } from '../primitives/text';
import { useAction } from '../use-action';

const PICKERS = {
  picture: [
    { name: 'camera', icon: mdiCameraOutline, pick: () => pickPicture('camera') },
    { name: 'gallery', icon: mdiImageOutline, pick: () => pickPicture('gallery') },
  ],
  video: [{ name: 'chooseVideo', icon: mdiTrayArrowUp, pick: pickVideo }],
  pdf: [{ name: 'choosePdf', icon: mdiTrayArrowUp, pick: pickDocument }],
} as const;

interface UploadFieldProps {
  kind: MediaKind;
  /** The folder of the record that the form saves. */
  folder: string;
  onPicked?: (file: PickedFile) => void;
}

/** Sends a file as soon as it is picked. The form gets its path, or null for none. */
export function UploadField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & UploadFieldProps,
): ReactElement {
  const { kind, label } = props;
  const { t } = useTranslation(['media', 'common']);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(props);
  const { file, progress, refusal, send, retry, clear } = useUpload(props.folder, onChange);
  const choose = useAction(async (pick: () => Promise<PickedFile | undefined>) => {
    const picked = await pick();
    if (!picked) return;
    props.onPicked?.(picked);
    send(picked);
  }, 'inPlace');

  return (
    <Field
      ref={ref}
      label={label}
      hint={props.hint}
      error={error?.message}
      className={props.className}
    >
      <UploadPreview kind={kind} label={label} path={value} file={file} onRemove={clear} />
      {(choose.busy || progress !== undefined) && (
        <View className="gap-1 py-1">
          <ProgressBar value={progress ?? 0} total={1} />
          <Text variant="caption" color="muted">
            {progress === undefined
              ? t('preparing')
              : t('uploading', { percent: Math.round(progress * 100) })}
          </Text>
        </View>
      )}
      <Notice tone="danger" message={choose.error} />
      <Notice
        tone="danger"
        message={refusal && errorText(refusal)}
        action={retry && { label: t('common:retry'), onPress: retry }}
      />
      <View className="flex-row gap-2 pt-0.5">
        {PICKERS[kind].map(({ name, icon, pick }) => (
          <Button
            key={name}
            compact
            variant="soft"
            icon={icon}
            label={t(name)}
            onPress={() => choose.run(pick)}
            className="flex-1"
          />
        ))}
      </View>
    </Field>
  );
}
