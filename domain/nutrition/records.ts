import type { MealType } from './meal-types';
import type { CalendarDate } from '../time/calendar-date';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macro = (typeof MACROS)[number];

export type Nutrients = Record<'kcal' | Macro, number>;

/** As typed: null is "left empty", which is not the same as 0. */
export type MealValues = Record<keyof Nutrients, number | null>;

/** A copy of what the diary shows of a recipe, so that showing it reads no recipe. */
export interface RecipePortion {
  id: string;
  servings: number;
  imageUrl: string | null;
}

/** Its values are for the whole portion eaten. */
export interface Meal extends MealValues {
  id: string;
  memberId: string;
  /** The day on the member's phone. */
  date: CalendarDate;
  mealType: MealType;
  /** Empty only where there is a photo. */
  name: string;
  /** The member's own photo, as a MediaStore path. */
  photoUrl: string | null;
  recipe: RecipePortion | null;
  createdAt: Date;
}

/** One glass, so that two phones never overwrite each other's count. */
export interface WaterEntry {
  id: string;
  memberId: string;
  date: CalendarDate;
  ml: number;
  createdAt: Date;
}

export interface Goals extends Nutrients {
  waterMl: number;
  glassMl: number;
}

/** Its id is the member's. */
export interface NutritionGoal extends Goals {
  id: string;
  memberId: string;
}

export interface NutritionCollections {
  meals: Meal;
  waterEntries: WaterEntry;
  nutritionGoals: NutritionGoal;
}
