import { addDays, type CalendarDate, HOUR_MS, mondayOf, utcDate } from './calendar-date';

/** A time of day, as `HH:mm`. */
export type ClockTime = string;

/** Türkiye is at UTC+03:00 all year. */
const STUDIO_OFFSET_MS = 3 * HOUR_MS;

export function studioDate(instant: Date): CalendarDate {
  return utcDate(instant.getTime() + STUDIO_OFFSET_MS);
}

export function studioTime(instant: Date): ClockTime {
  return new Date(instant.getTime() + STUDIO_OFFSET_MS).toISOString().slice(11, 16);
}

export function studioInstant(date: CalendarDate, time: ClockTime = '00:00'): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - STUDIO_OFFSET_MS);
}

/** From Monday's midnight up to, but not including, the next Monday's. */
export function studioWeek(date: CalendarDate): { from: Date; until: Date } {
  const monday = mondayOf(date);
  return { from: studioInstant(monday), until: studioInstant(addDays(monday, 7)) };
}

export function deviceShowsStudioTime(instant: Date): boolean {
  return instant.getTimezoneOffset() * -60_000 === STUDIO_OFFSET_MS;
}
