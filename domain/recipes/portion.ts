import round from 'lodash/round';

import type { RecipeDetails } from './records';
import type { Macro } from '../nutrition/records';

export const PORTIONS = { min: 0.5, max: 4, step: 0.5 };

export type PortionValues = Pick<RecipeDetails, 'kcal' | Macro>;

export function portionOf(recipe: PortionValues, servings: number): PortionValues {
  const grams = (each: number | null): number | null =>
    each === null ? null : round(each * servings, 1);
  return {
    kcal: Math.round(recipe.kcal * servings),
    proteinG: grams(recipe.proteinG),
    carbsG: grams(recipe.carbsG),
    fatG: grams(recipe.fatG),
  };
}
