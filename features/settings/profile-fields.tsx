import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundFieldProps } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';

type Binding<Values extends FieldValues> = Pick<BoundFieldProps<Values>, 'control' | 'name'>;

export function NameField<Values extends FieldValues>(binding: Binding<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      {...binding}
      label={t('details.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function PhoneField<Values extends FieldValues>(binding: Binding<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      {...binding}
      label={t('details.phone')}
      placeholder={t('details.phoneExample')}
      autoComplete="tel"
      inputMode="tel"
    />
  );
}
