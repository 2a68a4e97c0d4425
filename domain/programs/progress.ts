import sumBy from 'lodash/sumBy';

import type { WorkoutLog } from './records';
import { type CalendarDate, weekOf } from '../time/calendar-date';

export interface Effort {
  minutes: number;
  workouts: number;
}

export interface WeekProgress extends Effort {
  /** Monday to Sunday. */
  days: (Effort & { date: CalendarDate })[];
  logs: WorkoutLog[];
}

/** Rounded for each workout, so that the rows, the bars and the total add up. */
export function minutesOf(log: WorkoutLog): number {
  return Math.max(1, Math.round(log.activeSeconds / 60));
}

function effortOf(logs: WorkoutLog[]): Effort {
  return { minutes: sumBy(logs, minutesOf), workouts: logs.length };
}

export function weekProgress(anyDay: CalendarDate, allLogs: readonly WorkoutLog[]): WeekProgress {
  const dates = weekOf(anyDay);
  const logs = allLogs.filter((log) => log.completedSets >= 1 && dates.includes(log.date));
  return {
    ...effortOf(logs),
    days: dates.map((date) => ({ date, ...effortOf(logs.filter((log) => log.date === date)) })),
    logs,
  };
}

const LOWEST_TOP: Effort = { minutes: 20, workouts: 2 };

/** The value of a full bar. It has a floor, so that a light week does not look like a hard one. */
export function chartTop(week: WeekProgress, measure: keyof Effort): number {
  return Math.max(LOWEST_TOP[measure], ...week.days.map((day) => day[measure]));
}
