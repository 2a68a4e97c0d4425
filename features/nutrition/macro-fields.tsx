import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberField } from '@/components/forms/number-field';
import { useCramped } from '@/components/patterns/screen';
import { type Macro, MACROS } from '@/domain/nutrition/records';

export const KCAL_UNITS = ['kcal', 'kkal', 'calories', 'kalori', 'cal', 'kal'];
const GRAM_UNITS = ['g', 'grams', 'gram', 'gr'];

export function MacroFields<Values extends Record<Macro, number | null>>({
  control,
  whole,
}: {
  control: Control<Values>;
  whole?: boolean;
}): ReactElement {
  const { t } = useTranslation('nutrition');
  const cramped = useCramped();
  return (
    <View className={cramped ? 'gap-3' : 'flex-row gap-2'}>
      {MACROS.map((macro) => (
        <NumberField
          key={macro}
          control={control}
          name={macro as FieldPath<Values>}
          label={t(`nutrients.${macro}`)}
          units={GRAM_UNITS}
          whole={whole}
          className={cramped ? '' : 'flex-1'}
        />
      ))}
    </View>
  );
}
