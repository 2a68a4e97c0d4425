import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { MomentField } from '@/components/forms/moment-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { displayPhone } from '@/domain/input/phone';
import { personDetailsSchema } from '@/domain/studio/people';
import type { User } from '@/domain/user';
import { useStudioToday } from '@/services/clock';
import { callServer } from '@/services/server';

import { ContactFields } from './person-fields';

interface EditPersonSheetProps {
  person: User;
  onClose: () => void;
}

export function EditPersonSheet({ person, onClose }: EditPersonSheetProps): ReactElement {
  const { t } = useTranslation('studio');
  const today = useStudioToday();
  const form = useSchemaForm({
    schema: personDetailsSchema,
    defaults: {
      name: person.name,
      email: person.email,
      phone: displayPhone(person.phone),
      birthDate: person.birthDate ?? '',
    },
    onSubmit: (details) =>
      callServer('updatePerson', { ...details, userId: person.id }).then(onClose),
  });
  return (
    <FormSheet title={t('person.edit')} form={form} onClose={onClose}>
      <ContactFields control={form.control} emailHint={t('person.emailHint')} />
      <MomentField
        control={form.control}
        name="birthDate"
        label={t('person.birthDate')}
        mode="date"
        max={today}
      />
    </FormSheet>
  );
}
