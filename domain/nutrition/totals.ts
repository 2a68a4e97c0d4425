import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { type Macro, MACROS, type MealValues, type Nutrients } from './records';

export const KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

export function macroCalories(grams: Record<Macro, number | null>): number {
  return Math.round(sumBy(MACROS, (macro) => (grams[macro] ?? 0) * KCAL_PER_GRAM[macro]));
}

/** Typed calories win, even 0. Left empty, they follow the macros through every edit. */
export function caloriesOf(meal: MealValues): number {
  return meal.kcal ?? macroCalories(meal);
}

export function hasValues(meal: MealValues): boolean {
  return meal.kcal !== null || MACROS.some((macro) => meal[macro] !== null);
}

export function totalsOf(meals: readonly MealValues[]): Nutrients {
  const grams = (macro: Macro): number =>
    round(
      sumBy(meals, (meal) => meal[macro] ?? 0),
      1,
    );
  return {
    kcal: sumBy(meals, caloriesOf),
    proteinG: grams('proteinG'),
    carbsG: grams('carbsG'),
    fatG: grams('fatG'),
  };
}
