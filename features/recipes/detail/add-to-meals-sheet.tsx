import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/forms/choice-field';
import { FormSheet } from '@/components/forms/form-frames';
import { StepperField } from '@/components/forms/stepper-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Text } from '@/components/primitives/text';
import { MEAL_TYPES, mealTypeAt } from '@/domain/nutrition/meal-types';
import { portionOf, PORTIONS } from '@/domain/recipes/portion';
import type { Recipe } from '@/domain/recipes/records';
import { deleteMeal, logMeal } from '@/features/nutrition/meal-source';
import { useNutritionDay } from '@/features/nutrition/use-nutrition-day';
import { useFormat } from '@/localization/use-format';
import { useLocalToday, useNow } from '@/services/clock';
import { useProfile } from '@/services/session/profile';

import { useRecipeWords } from '../use-recipe-words';
import { ValueTiles } from './value-tiles';

const schema = z.object({ servings: z.number(), mealType: z.enum(MEAL_TYPES) });

export function AddToMealsSheet(props: { recipe: Recipe; onClose: () => void }): ReactElement {
  const { recipe, onClose } = props;
  const { t } = useTranslation(['recipes', 'common']);
  const format = useFormat();
  const words = useRecipeWords();
  const memberId = useProfile().id;
  const date = useLocalToday();
  const day = useNutritionDay(date).data;
  const mealNow = mealTypeAt(useNow());

  const form = useSchemaForm({
    schema,
    defaults: {
      servings: 1,
      mealType: recipe.mealTypes.includes(mealNow) ? mealNow : (recipe.mealTypes[0] ?? mealNow),
    },
    async onSubmit({ servings, mealType }) {
      const meal = await logMeal({
        ...portionOf(recipe, servings),
        memberId,
        date,
        mealType,
        name: format.content(recipe.title),
        recipe: { id: recipe.id, servings, imageUrl: recipe.imageUrl },
      });
      onClose();
      showToast(t('meal.added'), { label: t('common:undo'), onPress: () => deleteMeal(meal) });
    },
  });
  const { control } = form;
  const portion = portionOf(recipe, useWatch({ control, name: 'servings' }));
  const left = day && day.kcalLeft - portion.kcal;

  return (
    <FormSheet
      title={t('meal.add')}
      form={form}
      dirty={false}
      button={{ label: t('meal.confirm') }}
      onClose={onClose}
    >
      <StepperField
        control={control}
        name="servings"
        label={t('meal.portion')}
        describe={words.servings}
        {...PORTIONS}
      />
      <ValueTiles values={portion} />
      {left !== undefined && (
        <Text variant="caption" color="muted">
          {t(left < 0 ? 'meal.over' : 'meal.left', { kcal: format.number(Math.abs(left), 0) })}
        </Text>
      )}
      <ChoiceField
        control={control}
        name="mealType"
        label={t('meal.type')}
        options={MEAL_TYPES.map((value) => ({ value, label: words.label(value) }))}
      />
    </FormSheet>
  );
}
