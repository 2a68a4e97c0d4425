import type { Instructor } from './records';
import { type CalendarDate, MINUTE_MS, weekdayOf } from '../time/calendar-date';
import { studioInstant } from '../time/studio-time';

/** How far ahead a member may ask for a time. */
export const REQUEST_HORIZON_DAYS = 90;

const GRID_MINUTES = 30;

export interface TimeSpan {
  startsAt: Date;
  durationMin: number;
}

export function endOf(span: TimeSpan): Date {
  return new Date(span.startsAt.getTime() + span.durationMin * MINUTE_MS);
}

export function overlaps(a: TimeSpan, b: TimeSpan): boolean {
  return a.startsAt < endOf(b) && b.startsAt < endOf(a);
}

interface SlotSearch {
  instructor: Pick<Instructor, 'workingHours' | 'daysOff' | 'privateMinutes'>;
  date: CalendarDate;
  /** Whatever a slot must not overlap. */
  busy: readonly TimeSpan[];
  now: Date;
}

/** When a private session could start. Slots sit on half hours: a 50-minute one comes hourly. */
export function freeSlots({ instructor, date, busy, now }: SlotSearch): Date[] {
  if (instructor.daysOff.includes(date)) return [];
  const durationMin = instructor.privateMinutes;
  const stepMs = Math.ceil(durationMin / GRID_MINUTES) * GRID_MINUTES * MINUTE_MS;

  const slots: Date[] = [];
  for (const period of instructor.workingHours) {
    if (period.weekday !== weekdayOf(date)) continue;
    const lastStart = studioInstant(date, period.until).getTime() - durationMin * MINUTE_MS;
    for (
      let start = studioInstant(date, period.from).getTime();
      start <= lastStart;
      start += stepMs
    ) {
      const slot = { startsAt: new Date(start), durationMin };
      if (slot.startsAt > now && !busy.some((span) => overlaps(span, slot)))
        slots.push(slot.startsAt);
    }
  }
  return slots.sort((a, b) => a.getTime() - b.getTime());
}
