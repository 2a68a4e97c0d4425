import { type CalendarDate, daysBetween } from '../time/calendar-date';

/** The same for every member, and every recipe has its day before one comes round again. */
export function recipeIdFor(date: CalendarDate, recipeIds: readonly string[]): string | undefined {
  return recipeIds[daysBetween('1970-01-01', date) % recipeIds.length];
}
