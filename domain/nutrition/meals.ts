import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { MEAL_TYPES } from './meal-types';
import type { Macro, Meal } from './records';
import { hasValues, KCAL_PER_GRAM, macroCalories } from './totals';
import { foldText, tidySpaces } from '../input/text';
import { problem } from '../refusal';

export const MAX_KCAL = 10_000;

/** As many grams as the calorie limit has room for. */
export function gramsSchema(macro: Macro): z.ZodNumber {
  return z
    .number()
    .min(0)
    .max(Math.floor(MAX_KCAL / KCAL_PER_GRAM[macro]));
}

export const mealValuesSchema = z.object({
  kcal: z.number().min(0).max(MAX_KCAL).overwrite(Math.round).nullable(),
  proteinG: gramsSchema('proteinG').nullable(),
  carbsG: gramsSchema('carbsG').nullable(),
  fatG: gramsSchema('fatG').nullable(),
});

export const mealFormSchema = mealValuesSchema
  .extend({
    mealType: z.enum(MEAL_TYPES),
    name: z.string().overwrite(tidySpaces).max(120),
    photoUrl: z.string().nullable(),
  })
  .refine((meal) => meal.name !== '' || meal.photoUrl !== null, problem('mealUnnamed', ['name']))
  .refine((meal) => meal.kcal !== null || macroCalories(meal) <= MAX_KCAL, {
    ...problem('mealMacrosTooHigh', ['kcal']),
    when: ({ issues }) => issues.length === 0,
  });

export type MealForm = z.infer<typeof mealFormSchema>;

/** The latest of each dish that can be logged again as it is, newest first. */
export function mealsToRepeat(meals: readonly Meal[]): Meal[] {
  const complete = meals.filter((meal) => meal.name !== '' && hasValues(meal));
  return uniqBy(orderBy(complete, 'createdAt', 'desc'), (meal) => foldText(meal.name));
}
