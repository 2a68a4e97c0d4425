import type { Goals } from './records';

/** Until a member sets their own. The macros add up to the calories. */
export const STARTING_GOALS: Goals = {
  kcal: 2000,
  proteinG: 100,
  carbsG: 247,
  fatG: 68,
  waterMl: 2000,
  glassMl: 250,
};
