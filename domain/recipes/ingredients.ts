import type { Language } from '../localized';
import { linesFor } from './lines';
import type { RecipeDetails } from './records';
import { type IngredientLine, scaleIngredient } from './scaling/scale';

export function ingredientsFor(
  recipe: Pick<RecipeDetails, 'ingredients' | 'servings'>,
  servings: number,
  reader: Language,
): IngredientLine[] {
  const { lines, language } = linesFor(recipe.ingredients, reader);
  return lines.map((line) => scaleIngredient(line, servings / recipe.servings, language));
}
