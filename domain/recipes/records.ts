import type { Localized } from '../localized';
import type { MealType } from '../nutrition/meal-types';
import type { Macro } from '../nutrition/records';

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

/** A studio need not know a recipe's macros. */
export type RecipeDetails = Omit<RecipeContent, Macro> & Record<Macro, number | null>;

export interface Recipe extends RecipeDetails {
  id: string;
  /** A MediaStore path. */
  imageUrl: string | null;
  blurhash: string | null;
  published: boolean;
  createdAt: Date;
}

/** A phone holds the whole cookbook, to search it offline. */
export const MAX_PUBLISHED_RECIPES = 500;

export const COOKBOOK_ID = 'published';

/** The ids of the published recipes, so that Home can pick one without reading them all. */
export interface CookbookContents {
  id: string;
  recipeIds: string[];
}

export interface SavedRecipe {
  /** `memberId_recipeId` */
  id: string;
  memberId: string;
  recipeId: string;
}

export interface RecipesCollections {
  recipes: Recipe;
  cookbook: CookbookContents;
  savedRecipes: SavedRecipe;
}
