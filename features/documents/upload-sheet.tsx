import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { UploadField } from '@/components/media/upload-field';
import { showToast } from '@/components/overlays/toast';
import { Segmented } from '@/components/primitives/segmented';
import { documentSchema } from '@/domain/account/contracts';
import { FILE_KINDS, UPLOADED_KINDS } from '@/domain/account/records';
import { userFolder } from '@/domain/media/paths';
import { useNewId } from '@/services/ids';
import { callServer } from '@/services/server';

interface UploadSheetProps {
  memberId: string;
  onClose: () => void;
}

export function UploadSheet({ memberId, onClose }: UploadSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const id = useNewId();
  const form = useSchemaForm({
    schema: documentSchema,
    defaults: { id, memberId, kind: 'invoice', title: '', fileKind: 'pdf', fileUrl: null },
    async onSubmit(document) {
      await callServer('addDocument', document);
      onClose();
      showToast(t('documents.added'));
    },
  });
  const { control } = form;
  const [kind, fileKind, fileUrl] = useWatch({ control, name: ['kind', 'fileKind', 'fileUrl'] });

  return (
    <FormSheet title={t('documents.upload')} form={form} onClose={onClose}>
      <ChoiceField
        control={control}
        name="kind"
        label={t('documents.kind')}
        hint={kind === 'invoice' ? t('documents.invoiceHint') : undefined}
        options={UPLOADED_KINDS.map((value) => ({ value, label: t(`documents.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('documents.name')}
        placeholder={t(`documents.nameExamples.${kind}`)}
      />
      {fileUrl === null && (
        <Segmented
          options={FILE_KINDS.map((value) => ({ value, label: t(`documents.fileKinds.${value}`) }))}
          value={fileKind}
          onChange={(chosen) => form.setValue('fileKind', chosen)}
        />
      )}
      <UploadField
        control={control}
        name="fileUrl"
        label={t('documents.file')}
        kind={fileKind}
        folder={userFolder(memberId, 'documents', id)}
      />
    </FormSheet>
  );
}
