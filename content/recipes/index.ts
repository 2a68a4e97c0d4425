import type { RecipeContent } from '@/domain/recipes/records';

import { BREAKFAST_RECIPES } from './breakfast';
import { DINNER_RECIPES } from './dinner';
import { LUNCH_RECIPES } from './lunch';
import { SNACK_RECIPES } from './snack';

/**
 * The starter cookbook by id. A recipe's picture is `pictures/<id>.jpg`.
 *
 * Amounts open their ingredient lines and stay out of the steps, because only those lines scale.
 * A su bardağı is 200 ml, a yemek kaşığı 1 tbsp, a tatlı kaşığı 1 tsp and a çay kaşığı ½ tsp.
 * Nutrition is an estimate from typical values for the ingredients; carbs include fibre.
 */
export const STARTER_RECIPES: Record<string, RecipeContent> = {
  ...BREAKFAST_RECIPES,
  ...LUNCH_RECIPES,
  ...DINNER_RECIPES,
  ...SNACK_RECIPES,
};
