import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import type { BoundFieldProps } from '@/components/forms/field';
import { CLASS_TYPES } from '@/domain/booking/records';

export function ClassTypeField<Values extends FieldValues>(
  field: Omit<BoundFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation(['schedule', 'booking']);
  const options = CLASS_TYPES.map((value) => ({ value, label: t(`booking:types.${value}`) }));
  return <ChoiceField {...field} label={t('editor.type')} options={options} />;
}
