import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import type { BoundFieldProps } from '@/components/forms/field';

/** Whether a change is for one class of a series, or for the rest of it too. */
export function ScopeField<Values extends FieldValues>(
  field: Omit<BoundFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'scope' });
  const options = (['one', 'following'] as const).map((value) => ({ value, label: t(value) }));
  return <ChoiceField {...field} label={t('label')} options={options} />;
}
