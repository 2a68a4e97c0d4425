/** A day with no time zone, as `YYYY-MM-DD`. Such strings sort and compare in date order. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** Monday to Sunday of the week that holds `date`. */
export function weekOf(date: CalendarDate): CalendarDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(mondayOf(date), index));
}

/** The day on this device's own clock. Meals, water and workouts use it; classes do not. */
export function localDate(instant: Date): CalendarDate {
  return utcDate(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
}

/** Noon on this device's clock, for pickers and formatters that want a Date. */
export function localNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}
