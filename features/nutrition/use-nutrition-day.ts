import sortBy from 'lodash/sortBy';

import type { Collections } from '@/domain/collections';
import { STARTING_GOALS } from '@/domain/nutrition/goals';
import type { Goals, Meal, Nutrients, WaterEntry } from '@/domain/nutrition/records';
import { totalsOf } from '@/domain/nutrition/totals';
import { waterTotal } from '@/domain/nutrition/water';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { combineLive, type Live, mapLive } from '@/services/live/live';
import { withWrites } from '@/services/live/source';
import { useCollection, useRecord } from '@/services/live/use-live';
import { useOutbox } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';

import { daySearch } from './day-search';

export interface NutritionDay {
  date: CalendarDate;
  goal: Goals;
  meals: Meal[];
  glasses: WaterEntry[];
  totals: Nutrients;
  /** Negative once the goal is passed. */
  kcalLeft: number;
  waterMl: number;
}

export function useGoals(): Live<Goals> {
  return mapLive(useRecord('nutritionGoals', useProfile().id), (goal) => goal ?? STARTING_GOALS);
}

/** A day that dawns offline has never been read, so it starts from what was logged on this device. */
function useEntries<Name extends 'meals' | 'waterEntries'>(
  collection: Name,
  date: CalendarDate,
): Live<Collections[Name][]> {
  const search = daySearch(useProfile().id, date);
  const live = useCollection(collection, search);
  const unsent = useOutbox(({ items }) => (live.trouble && !live.data ? items : undefined));
  return unsent ? { ...live, data: withWrites({ collection, ...search }, [], unsent) } : live;
}

/** One day of the signed-in member's diary, unsent entries included. */
export function useNutritionDay(date: CalendarDate): Live<NutritionDay> {
  const live = combineLive({
    goal: useGoals(),
    meals: useEntries('meals', date),
    glasses: useEntries('waterEntries', date),
  });
  return mapLive(live, ({ goal, meals, glasses }) => {
    const totals = totalsOf(meals);
    return {
      date,
      goal,
      meals: sortBy(meals, 'createdAt'),
      glasses,
      totals,
      kcalLeft: goal.kcal - totals.kcal,
      waterMl: waterTotal(glasses),
    };
  });
}
