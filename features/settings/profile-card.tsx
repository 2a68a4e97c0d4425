import { mdiPencilOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet } from '@/components/forms/form-frames';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { useCramped } from '@/components/patterns/screen';
import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { TouchableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { profileSchema } from '@/domain/account/profile';
import { displayPhone } from '@/domain/input/phone';
import { updateRecord } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';

import { NameField, PhoneField } from './profile-fields';

function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { id, name, phone } = useProfile();
  const form = useSchemaForm({
    schema: profileSchema,
    defaults: { name, phone: displayPhone(phone) },
    onSubmit: (changes) => updateRecord('users', id, changes).then(onClose),
  });
  return (
    <FormSheet title={t('details.title')} form={form} onClose={onClose}>
      <NameField control={form.control} name="name" />
      <PhoneField control={form.control} name="phone" />
    </FormSheet>
  );
}

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { name, email, phone, role } = useProfile();
  const [editing, setEditing] = useState(false);
  const cramped = useCramped();
  return (
    <>
      <TouchableCard
        label={t('settings.editProfile')}
        accessibilityHint={`${name} ${email}`}
        onPress={() => setEditing(true)}
        className="flex-row items-center gap-3"
      >
        <Avatar name={name || email} tone="brand" size={cramped ? 44 : 60} />
        <View className="flex-1">
          <Text variant="heading">{name || t('settings.addName')}</Text>
          <Text variant="caption" color="muted">
            {[email, displayPhone(phone)].filter(Boolean).join('\n')}
          </Text>
          {role !== 'member' && (
            <Badge label={t(`common:roles.${role}`)} className="mt-1.5 self-start" />
          )}
        </View>
        <Icon icon={mdiPencilOutline} color="muted" />
      </TouchableCard>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </>
  );
}
