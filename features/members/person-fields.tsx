import type { ReactElement } from 'react';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import { TextField } from '@/components/forms/text-field';
import { type Role, ROLES, type User } from '@/domain/user';

/** These are another person's details, so the phone must not offer the admin's own. */
export function ContactFields<Values extends Pick<User, 'name' | 'email' | 'phone'>>({
  control,
  emailHint,
}: {
  control: Control<Values>;
  emailHint: string;
}): ReactElement {
  const { t } = useTranslation('studio');
  const shared = { control, autoComplete: 'off', autoCorrect: false } as const;
  return (
    <>
      <TextField
        {...shared}
        name={'name' as FieldPath<Values>}
        label={t('person.name')}
        autoCapitalize="words"
      />
      <TextField
        {...shared}
        name={'email' as FieldPath<Values>}
        label={t('person.email')}
        hint={emailHint}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        {...shared}
        name={'phone' as FieldPath<Values>}
        label={t('person.phone')}
        inputMode="tel"
      />
    </>
  );
}

export function RoleField<Values extends { role: Role }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const name = 'role' as FieldPath<Values>;
  const role: Role = useWatch({ control, name });
  return (
    <ChoiceField
      control={control}
      name={name}
      label={t('role.title')}
      hint={t(`role.about.${role}`)}
      options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
    />
  );
}
