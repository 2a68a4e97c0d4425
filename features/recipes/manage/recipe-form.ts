import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import type { Localized } from '@/domain/localized';
import { type RecipeInput, recipeSchema } from '@/domain/recipes/contracts';
import { splitIngredients, splitSteps } from '@/domain/recipes/lines';
import type { Recipe } from '@/domain/recipes/records';

/** Ingredients and steps are typed, or pasted, as blocks of text. */
export type RecipeForm = Omit<RecipeInput, 'ingredients' | 'steps' | 'kcal' | 'minutes'> &
  Record<'ingredients' | 'steps', Localized> &
  Record<'kcal' | 'minutes', number | null>;

export const recipeFormSchema = z
  .custom<RecipeForm>()
  .transform((form): unknown => ({
    ...form,
    ingredients: mapValues(form.ingredients, splitIngredients),
    steps: mapValues(form.steps, splitSteps),
  }))
  .pipe(recipeSchema);

export function blankForm(id: string): RecipeForm {
  return {
    id,
    published: false,
    imageUrl: null,
    title: { tr: '', en: '' },
    servings: 2,
    minutes: null,
    ingredients: { tr: '', en: '' },
    steps: { tr: '', en: '' },
    kcal: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    mealTypes: [],
    diets: [],
    allergens: [],
  };
}

export function formOf(recipe: Recipe): RecipeForm {
  const asBlocks = (lines: Localized<string[]>): Localized =>
    mapValues(lines, (written) => written.join('\n'));
  return { ...recipe, ingredients: asBlocks(recipe.ingredients), steps: asBlocks(recipe.steps) };
}
