import { mdiClose, mdiFilePdfBox, mdiImagePlusOutline, mdiMovieOpenOutline } from '@mdi/js';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_MEGABYTES } from '@/domain/media/limits';
import type { MediaKind } from '@/domain/media/records';

import { MediaImage } from './media-image';
import type { PickedFile } from './pick';
import { Row, RowGroup } from '../patterns/rows';
import { Card } from '../primitives/card';
import { IconButton } from '../primitives/icon-button';

const ICONS = { picture: mdiImagePlusOutline, video: mdiMovieOpenOutline, pdf: mdiFilePdfBox };

interface UploadPreviewProps {
  kind: MediaKind;
  label: string;
  path: string | null;
  /** The file that was just picked, if any; it shows before the server has it. */
  file: PickedFile | undefined;
  onRemove: () => void;
}

export function UploadPreview(props: UploadPreviewProps): ReactElement {
  const { kind, label, path, file } = props;
  const { t } = useTranslation('media');
  const removeButton = path ? (
    <IconButton icon={mdiClose} label={t('remove', { label })} onPress={props.onRemove} />
  ) : undefined;

  if (kind !== 'picture' || !path) {
    return (
      <RowGroup>
        <Row
          icon={ICONS[kind]}
          tone={path ? 'brand' : 'muted'}
          title={path ? file?.name || t('attached') : t(`${kind}.none`)}
          subtitle={path ? undefined : t(`${kind}.limit`, { megabytes: MAX_MEGABYTES[kind] })}
          trailing={removeButton}
        />
      </RowGroup>
    );
  }
  return (
    <Card flush className="aspect-[3/2]">
      {file ? (
        <Image source={file.uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      ) : (
        <MediaImage path={path} size="full" label={label} className="flex-1" />
      )}
      <View className="absolute right-2 top-2">{removeButton}</View>
    </Card>
  );
}
