import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { newPersonSchema } from '@/domain/studio/people';
import type { Role } from '@/domain/user';
import { callServer } from '@/services/server';

import { ContactFields, RoleField } from './person-fields';

interface AddPersonSheetProps {
  /** The role that is chosen at first. */
  role: Role;
  onClose: () => void;
}

export function AddPersonSheet({ role, onClose }: AddPersonSheetProps): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const form = useSchemaForm({
    schema: newPersonSchema,
    defaults: { name: '', email: '', phone: '', role },
    async onSubmit(person) {
      const { userId } = await callServer('addPerson', person);
      onClose();
      navigate('Member', { memberId: userId });
    },
  });
  return (
    <FormSheet title={t('person.add')} form={form} onClose={onClose}>
      <ContactFields control={form.control} emailHint={t('person.addHint')} />
      <RoleField control={form.control} />
    </FormSheet>
  );
}
