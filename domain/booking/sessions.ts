import sumBy from 'lodash/sumBy';

import type { Package } from './records';
import { type CalendarDate, HOUR_MS } from '../time/calendar-date';

export const FREE_CANCELLATION_HOURS = 12;

type Allowance = Pick<Package, 'totalSessions' | 'usedSessions' | 'startDate' | 'endDate'>;

export function sessionsLeftIn(allowance: Allowance): number {
  return allowance.totalSessions - allowance.usedSessions;
}

export function activePackages<T extends Allowance>(
  packages: readonly T[],
  today: CalendarDate,
): T[] {
  return packages.filter((candidate) => today <= candidate.endDate);
}

export function sessionsLeft(packages: readonly Allowance[], today: CalendarDate): number {
  return sumBy(activePackages(packages, today), sessionsLeftIn);
}

/** The earliest to expire of those with a session left that are valid on the day of the class. */
export function payingPackage<T extends Allowance>(
  packages: readonly T[],
  classDate: CalendarDate,
): T | undefined {
  return activePackages(packages, classDate)
    .filter((candidate) => candidate.startDate <= classDate && sessionsLeftIn(candidate) > 0)
    .sort((a, b) => Date.parse(a.endDate) - Date.parse(b.endDate))[0];
}

/** Twelve hours before the start; a booking made later than that gets one hour, up to the start. */
export function freeCancellationDeadline(startsAt: Date, bookedAt: Date): Date {
  const usual = startsAt.getTime() - FREE_CANCELLATION_HOURS * HOUR_MS;
  if (bookedAt.getTime() <= usual) return new Date(usual);
  return new Date(Math.min(bookedAt.getTime() + HOUR_MS, startsAt.getTime()));
}

export function cancelsForFree(booking: { freeCancelUntil: Date }, now: Date): boolean {
  return now <= booking.freeCancelUntil;
}
