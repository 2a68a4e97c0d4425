import sumBy from 'lodash/sumBy';

import type { Package } from './records';
import { addDays, type CalendarDate, HOUR_MS } from '../time/calendar-date';

export const FREE_CANCELLATION_HOURS = 12;

/** With this many left, or with this many days to use them, it is time to speak of renewing. */
export const FEW_SESSIONS = 2;
export const EXPIRY_WARNING_DAYS = 7;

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

export function expiringSoon<T extends Allowance>(
  packages: readonly T[],
  today: CalendarDate,
): T[] {
  return activePackages(packages, today).filter(
    (candidate) =>
      sessionsLeftIn(candidate) > 0 && candidate.endDate <= addDays(today, EXPIRY_WARNING_DAYS),
  );
}

export function usualCancellationDeadline(startsAt: Date): Date {
  return new Date(startsAt.getTime() - FREE_CANCELLATION_HOURS * HOUR_MS);
}

/** Twelve hours before the start; a booking made later than that gets one hour, up to the start. */
export function freeCancellationDeadline(startsAt: Date, bookedAt: Date): Date {
  const usual = usualCancellationDeadline(startsAt);
  if (bookedAt <= usual) return usual;
  return new Date(Math.min(bookedAt.getTime() + HOUR_MS, startsAt.getTime()));
}

export function cancelsForFree(booking: { freeCancelUntil: Date }, now: Date): boolean {
  return now <= booking.freeCancelUntil;
}
