import pick from 'lodash/pick';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import { TextField } from '@/components/forms/text-field';
import { type SchemaForm, useSchemaForm } from '@/components/forms/use-schema-form';
import type { PickedFile } from '@/components/media/pick';
import { userFolder } from '@/domain/media/paths';
import { MEAL_TYPES } from '@/domain/nutrition/meal-types';
import { type MealForm, mealFormSchema } from '@/domain/nutrition/meals';
import type { Meal } from '@/domain/nutrition/records';
import { newId } from '@/services/ids';

import { MealPhoto } from './meal-photo';
import { saveMeal } from './meal-source';
import { MealValueFields } from './meal-value-fields';

type MealEditor = SchemaForm<MealForm, MealForm> & {
  picked: PickedFile | undefined;
  changePhoto: (picked?: PickedFile) => void;
};

export function useMealForm(meal: Meal, onSaved: () => void): MealEditor {
  const [picked, setPicked] = useState<PickedFile>();
  const form = useSchemaForm({
    schema: mealFormSchema,
    defaults: pick(meal, mealFormSchema.keyof().options),
    onSubmit: (values) =>
      saveMeal({ ...meal, ...values }, { picked, previousUrl: meal.photoUrl }).then(onSaved),
  });
  const changePhoto = (file?: PickedFile): void => {
    const path = `${userFolder(meal.memberId, 'meals', meal.id)}/${newId()}`;
    setPicked(file);
    form.setValue('photoUrl', file ? path : null, { shouldDirty: true });
    // With a photo, the name is no longer needed.
    if (file) void form.trigger('name');
  };
  return { ...form, picked, changePhoto };
}

/** Children go between the meal type and the rest. */
export function MealFields({
  form: { control, picked, changePhoto },
  children,
}: PropsWithChildren<{ form: MealEditor }>): ReactElement {
  const { t } = useTranslation('nutrition');
  const photoUrl = useWatch({ control, name: 'photoUrl' });
  return (
    <>
      <ChoiceField
        control={control}
        name="mealType"
        label={t('meal.type')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`mealTypes.${value}`) }))}
      />
      {children}
      <TextField
        control={control}
        name="name"
        label={t('meal.name')}
        placeholder={t('meal.namePlaceholder')}
      />
      <MealPhoto path={photoUrl} picked={picked} onChange={changePhoto} />
      <MealValueFields control={control} />
    </>
  );
}
