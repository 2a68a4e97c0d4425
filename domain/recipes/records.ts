import type { Localized } from '../localized';
import type { MealType } from '../nutrition/meal-types';

export const DIETS = ['vegetarian', 'vegan', 'glutenFree'] as const;
export type Diet = (typeof DIETS)[number];

export const ALLERGENS = [
  'gluten',
  'milk',
  'egg',
  'fish',
  'shellfish',
  'nuts',
  'peanuts',
  'sesame',
  'soy',
  'celery',
  'mustard',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** What a recipe's author writes. Calories and macros are for one serving. */
export interface RecipeContent {
  title: Localized;
  ingredients: Localized<string[]>;
  steps: Localized<string[]>;
  servings: number;
  minutes: number;
  mealTypes: MealType[];
  diets: Diet[];
  allergens: Allergen[];
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export type RecipesCollections = Record<never, never>;
