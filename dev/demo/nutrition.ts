import range from 'lodash/range';

import { MEAL_TYPES, type MealType } from '@/domain/nutrition/meal-types';
import type { Meal, MealValues, WaterEntry } from '@/domain/nutrition/records';
import { portionOf } from '@/domain/recipes/portion';
import type { Recipe } from '@/domain/recipes/records';
import { addDays } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';
import { collection, readAll, writeAll } from '@/functions/src/core/store';

import { LOGINS } from '../logins';

type Dish = MealValues & Pick<Meal, 'name' | 'recipe'>;

const memberId = LOGINS.member.id;

/** Today's first. */
const GLASSES_BY_DAY = [3, 8, 6, 9, 7, 8, 5];

function typed(name: string, proteinG: number, carbsG: number, fatG: number): Dish {
  return { name, kcal: null, proteinG, carbsG, fatG, recipe: null };
}

const OWN_DISHES: Record<MealType, [Dish, Dish]> = {
  breakfast: [typed('Simit with white cheese', 18, 58, 16), typed('Turkish breakfast', 28, 52, 38)],
  lunch: [typed('Chicken wrap and ayran', 38, 56, 18), typed('Beans and bulgur pilaf', 22, 84, 14)],
  dinner: [typed('Mantı with yoghurt', 30, 82, 29), typed('Grilled köfte and salad', 36, 24, 28)],
  snack: [typed('Apple and walnuts', 3.5, 24, 13), typed('Latte', 8, 12, 6)],
};

function cooked(recipe: Recipe, servings: number): Dish {
  return {
    name: recipe.title.en,
    ...portionOf(recipe, servings),
    recipe: { id: recipe.id, servings, imageUrl: recipe.imageUrl },
  };
}

/** Every other meal is cooked from the studio's recipes. */
function dishFor(mealType: MealType, daysAgo: number, recipes: Recipe[]): Dish {
  const turn = Math.floor(daysAgo / 2);
  const suitable = recipes.filter((recipe) => recipe.mealTypes.includes(mealType));
  const recipe = suitable[turn % suitable.length];
  return recipe && (daysAgo + MEAL_TYPES.indexOf(mealType)) % 2 === 0
    ? cooked(recipe, mealType === 'breakfast' ? 1.5 : 1)
    : OWN_DISHES[mealType][turn % 2 === 0 ? 0 : 1];
}

export async function seedNutrition(now: Date): Promise<void> {
  const recipes = await readAll(collection('recipes').where('published', '==', true));
  const entry = (daysAgo: number, name: string): Omit<WaterEntry, 'ml'> => {
    const date = addDays(studioDate(now), -daysAgo);
    return { id: `${memberId}-${daysAgo}-${name}`, memberId, date, createdAt: studioInstant(date) };
  };
  const meals = GLASSES_BY_DAY.flatMap((_count, daysAgo) =>
    (daysAgo === 0 ? (['breakfast'] as const) : MEAL_TYPES).map((mealType) => ({
      ...entry(daysAgo, mealType),
      ...dishFor(mealType, daysAgo, recipes),
      mealType,
      photoUrl: null,
    })),
  );
  const glasses = GLASSES_BY_DAY.flatMap((count, daysAgo) =>
    range(count).map((index) => ({ ...entry(daysAgo, `glass-${index}`), ml: 250 })),
  );
  const goals = { kcal: 1800, proteinG: 90, carbsG: 225, fatG: 60, waterMl: 2000, glassMl: 250 };

  await Promise.all([
    writeAll('nutritionGoals', [{ ...goals, id: memberId, memberId }]),
    writeAll('meals', meals),
    writeAll('waterEntries', glasses),
  ]);
}
