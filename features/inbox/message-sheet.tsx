import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Text } from '@/components/primitives/text';
import { directMessageSchema } from '@/domain/news/contracts';
import type { User } from '@/domain/user';
import { pushService } from '@/services/push/push-service';

interface MessageSheetProps {
  user: Pick<User, 'id' | 'name' | 'email'>;
  onClose: () => void;
}

/** An admin's notification to one person. */
export function MessageSheet({ user, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation('inbox');
  const form = useSchemaForm({
    schema: directMessageSchema,
    defaults: { title: '', body: '' },
    async onSubmit({ title, body }) {
      await pushService.send(user.id, title, body);
      onClose();
      showToast(t('message.sent'));
    },
  });
  return (
    <FormSheet
      title={t('message.open')}
      form={form}
      button={{ label: t('message.send') }}
      onClose={onClose}
    >
      <Text color="muted">{t('message.about', { name: user.name || user.email })}</Text>
      <TextField control={form.control} name="title" label={t('message.title')} />
      <TextField control={form.control} name="body" label={t('message.body')} multiline />
    </FormSheet>
  );
}
