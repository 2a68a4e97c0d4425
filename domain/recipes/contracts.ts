import { z } from 'zod';

import { command } from '../contract';
import { type Allergen, ALLERGENS, type Diet, DIETS } from './records';
import { idSchema, localizedText } from '../input/schemas';
import { mediaPathSchema } from '../media/paths';
import { MEAL_TYPES } from '../nutrition/meal-types';
import { problem } from '../refusal';
import { ADMINS } from '../user';

export const MAX_SERVINGS = 24;
const LONGEST_LINE = 600;

const RULES_OUT: Record<Diet, Allergen[]> = {
  vegetarian: ['fish', 'shellfish'],
  vegan: ['fish', 'shellfish', 'milk', 'egg'],
  glutenFree: ['gluten'],
};

const lines = z
  .array(z.string().trim().min(1))
  .max(40)
  .refine((all) => all.every((line) => line.length <= LONGEST_LINE), problem('recipeLineTooLong'));
const localizedLines = z.object({ tr: lines, en: lines });
const someLines = localizedLines.refine(
  ({ tr, en }) => tr.length + en.length > 0,
  problem('required'),
);
const mealTypes = z.array(z.enum(MEAL_TYPES)).max(MEAL_TYPES.length);
const grams = z.number().min(0).max(250).nullable();

const draft = z.object({
  id: idSchema,
  published: z.literal(false),
  imageUrl: mediaPathSchema.nullable(),
  title: localizedText(80),
  servings: z.int().min(1).max(MAX_SERVINGS),
  minutes: z.int().min(1).max(1440),
  ingredients: localizedLines,
  steps: localizedLines,
  kcal: z.int().min(0).max(2500),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
  mealTypes,
  diets: z.array(z.enum(DIETS)).max(DIETS.length),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
});

const finished = draft.extend({
  published: z.literal(true),
  ingredients: someLines,
  steps: someLines,
});

export const recipeSchema = z
  .discriminatedUnion('published', [draft, finished])
  .refine(
    ({ diets, allergens }) =>
      !diets.some((diet) => RULES_OUT[diet].some((allergen) => allergens.includes(allergen))),
    problem('dietContradictsAllergen', ['diets']),
  );

export type RecipeInput = z.input<typeof recipeSchema>;

export const recipesContracts = {
  saveRecipe: command(ADMINS, recipeSchema),
  deleteRecipe: command(ADMINS, z.object({ id: idSchema })),
};
