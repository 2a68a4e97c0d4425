import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { gramsSchema, MAX_KCAL } from './meals';
import type { Goals, Macro, Nutrients } from './records';
import { KCAL_PER_GRAM, macroCalories } from './totals';
import { MAX_WATER_ML } from './water';

/** Until a member sets their own. The macros add up to the calories. */
export const STARTING_GOALS: Goals = {
  kcal: 2000,
  proteinG: 100,
  carbsG: 247,
  fatG: 68,
  waterMl: 2000,
  glassMl: 250,
};

/** Whole grams cannot always come closer to a calorie goal than this. */
const CLOSE_ENOUGH_KCAL = 9;

export const nutrientGoalsSchema = z.object({
  kcal: z.number().min(1).max(MAX_KCAL).int(),
  proteinG: gramsSchema('proteinG').int(),
  carbsG: gramsSchema('carbsG').int(),
  fatG: gramsSchema('fatG').int(),
});

export const goalsSchema = nutrientGoalsSchema.extend({
  waterMl: z.number().min(0).max(MAX_WATER_ML).int(),
  glassMl: z.number().min(50).max(2000).int(),
});

/** How far the macros' calories are above the calorie goal: negative if below, 0 if they match. */
export function macroSurplus(goal: Nutrients): number {
  const surplus = macroCalories(goal) - goal.kcal;
  return Math.abs(surplus) <= CLOSE_ENOUGH_KCAL ? 0 : surplus;
}

/** The macros in their present proportions, scaled to the calorie goal. */
export function fitMacros(goal: Nutrients): Record<Macro, number> {
  const split = macroCalories(goal) > 0 ? goal : STARTING_GOALS;
  const scale = goal.kcal / macroCalories(split);
  return mapValues(KCAL_PER_GRAM, (_kcal, macro) => Math.round(split[macro as Macro] * scale));
}
