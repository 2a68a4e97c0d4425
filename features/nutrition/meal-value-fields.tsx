import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/forms/number-field';
import { type MealForm, mealValuesSchema } from '@/domain/nutrition/meals';
import { caloriesOf, hasValues } from '@/domain/nutrition/totals';
import { useFormat } from '@/localization/use-format';

import { KCAL_UNITS, MacroFields } from './macro-fields';

/** Calories and macros. Empty calories show what the macros make them, as those are typed. */
export function MealValueFields({ control }: { control: Control<MealForm> }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const values = mealValuesSchema.safeParse(useWatch({ control })).data;
  const workedOut =
    values?.kcal === null && hasValues(values) ? format.number(caloriesOf(values)) : undefined;
  return (
    <>
      <NumberField
        control={control}
        name="kcal"
        label={t('nutrients.kcal')}
        units={KCAL_UNITS}
        whole
        placeholder={workedOut}
        hint={workedOut ? t('meal.caloriesWorkedOut', { kcal: workedOut }) : t('meal.caloriesHint')}
      />
      <MacroFields control={control} />
    </>
  );
}
