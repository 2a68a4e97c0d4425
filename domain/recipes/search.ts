import partition from 'lodash/partition';

import { foldText, matcherFor } from '../input/text';
import { inLanguage, type Language } from '../localized';
import type { Recipe, RecipeDetails } from './records';
import { MEAL_TYPES, type MealType } from '../nutrition/meal-types';

const HIGH_PROTEIN_G = 20;
const QUICK_MINUTES = 20;

const TAG_TESTS = {
  vegetarian: ({ diets }) => diets.includes('vegetarian') || diets.includes('vegan'),
  vegan: ({ diets }) => diets.includes('vegan'),
  glutenFree: ({ diets }) => diets.includes('glutenFree'),
  highProtein: ({ proteinG }) => (proteinG ?? 0) >= HIGH_PROTEIN_G,
  quick: ({ minutes }) => minutes <= QUICK_MINUTES,
} satisfies Record<string, (recipe: RecipeDetails) => boolean>;

export type Tag = keyof typeof TAG_TESTS;
const TAGS = Object.keys(TAG_TESTS) as Tag[];

/** What is worth saying beside the time: `vegan` already says `vegetarian`. */
export function tagsOf(recipe: RecipeDetails): Tag[] {
  const implied = recipe.diets.includes('vegan') ? ['quick', 'vegetarian'] : ['quick'];
  return TAGS.filter((tag) => TAG_TESTS[tag](recipe) && !implied.includes(tag));
}

export type Filter = 'saved' | 'fitsToday' | MealType | Tag;
export const FILTERS: Filter[] = ['saved', 'fitsToday', ...MEAL_TYPES, ...TAGS];

export const isMealType = (filter: Filter): filter is MealType =>
  MEAL_TYPES.some((mealType) => mealType === filter);

export interface Reader {
  savedIds: ReadonlySet<string>;
  kcalLeft: number;
}

/** A recipe must suit any one of the chosen meals, and every other filter. */
export function filterRecipes(recipes: Recipe[], filters: Filter[], reader: Reader): Recipe[] {
  const [meals, others] = partition(filters, isMealType);
  return recipes.filter(
    (recipe) =>
      (meals.length === 0 || meals.some((meal) => recipe.mealTypes.includes(meal))) &&
      others.every((filter) => {
        if (filter === 'saved') return reader.savedIds.has(recipe.id);
        return filter === 'fitsToday' ? recipe.kcal <= reader.kcalLeft : TAG_TESTS[filter](recipe);
      }),
  );
}

/** Left in, a spoon would make `tatlı` (dessert) and `çay` (tea) find nearly everything. */
const TURKISH_MEASURES = /\b\w+ (?:kasigi|bardagi|fincani)\b/g;

const wordsOf = (text: string): string => foldText(text.replace(/[,.;:()/'’"!?-]/g, ' '));

/**
 * Folds the cookbook once, for a search on every keystroke. A word matches anywhere in a title, or
 * at the start of an ingredient's word, so that `et` does not find `adet`. Titles rank first.
 */
export function searcherFor(recipes: Recipe[], language: Language): (query: string) => Recipe[] {
  const entries = recipes.map((recipe) => ({
    recipe,
    title: wordsOf(`${recipe.title.tr} ${recipe.title.en}`),
    ingredients: ` ${wordsOf(inLanguage(recipe.ingredients, language).join(' ')).replace(TURKISH_MEASURES, '')}`,
  }));
  return (query) => {
    const words = wordsOf(query).split(' ');
    const found = entries.filter(({ title, ingredients }) =>
      words.every((word) => title.includes(word) || ingredients.includes(` ${word}`)),
    );
    const isInTitle = matcherFor(words.join(' '));
    return partition(found, ({ title }) => isInTitle(title))
      .flat()
      .map(({ recipe }) => recipe);
  };
}
