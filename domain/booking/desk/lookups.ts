import sortBy from 'lodash/sortBy';

import type { Filter } from '../../filters';
import { Refusal } from '../../refusal';
import { type CalendarDate, MINUTE_MS } from '../../time/calendar-date';
import {
  type Booking,
  type ClassFacts,
  type ClassSession,
  type Instructor,
  LONGEST_CLASS_MINUTES,
  type Package,
} from '../records';
import { endOf, overlaps, type TimeSpan } from '../slots';
import { holdsSeat, mayManage } from '../states';
import type { Desk } from './desk';

export function factsOf({
  instructorId,
  instructorName,
  title,
  type,
  durationMin,
  isPrivate,
}: ClassFacts): ClassFacts {
  return { instructorId, instructorName, title, type, durationMin, isPrivate };
}

function startingNear(first: TimeSpan, last = first): Filter<'startsAt'>[] {
  return [
    ['startsAt', '>', new Date(first.startsAt.getTime() - LONGEST_CLASS_MINUTES * MINUTE_MS)],
    ['startsAt', '<', endOf(last)],
  ];
}

export function bookedNear(
  memberId: string,
  first: TimeSpan,
  last = first,
): Filter<keyof Booking>[] {
  return [['memberId', '==', memberId], ...startingNear(first, last)];
}

export async function scheduledClasses(
  desk: Desk,
  ...filters: Filter<keyof ClassSession>[]
): Promise<ClassSession[]> {
  return sortBy(
    await desk.find('classSessions', ['status', '==', 'scheduled'], ...filters),
    'startsAt',
  );
}

export async function classesDuring(
  desk: Desk,
  instructorId: string,
  span: TimeSpan,
): Promise<ClassSession[]> {
  const near = await scheduledClasses(
    desk,
    ['instructorId', '==', instructorId],
    ...startingNear(span),
  );
  return near.filter((session) => overlaps(session, span));
}

export async function bookingsDuring(
  desk: Desk,
  memberId: string,
  span: TimeSpan,
): Promise<Booking[]> {
  const near = await desk.find('bookings', ...bookedNear(memberId, span));
  return near.filter((booking) => holdsSeat(booking) && overlaps(booking, span));
}

/** The class alone, or with the rest of its series. */
export async function classesInScope(
  desk: Desk,
  first: ClassSession,
  scope: 'one' | 'following',
): Promise<ClassSession[]> {
  if (scope === 'one' || !first.seriesId) return first.status === 'scheduled' ? [first] : [];
  return scheduledClasses(
    desk,
    ['seriesId', '==', first.seriesId],
    ['startsAt', '>=', first.startsAt],
  );
}

export function packagesOf(
  desk: Desk,
  memberId: string,
  validFrom: CalendarDate,
): Promise<Package[]> {
  return desk.find('packages', ['memberId', '==', memberId], ['endDate', '>=', validFrom]);
}

export async function teachingInstructor(desk: Desk, instructorId: string): Promise<Instructor> {
  const instructor = await desk.get('instructors', instructorId);
  if (!instructor?.active) throw new Refusal('notTeaching');
  return instructor;
}

export async function isClosed(desk: Desk, date: CalendarDate): Promise<boolean> {
  return (await desk.get('closures', date)) !== undefined;
}

export function requireManager(desk: Desk, record: { instructorId: string }): void {
  if (!mayManage(desk.caller, record)) throw new Refusal('forbidden');
}

export function requireOwner({ caller }: Desk, { memberId }: { memberId: string }): void {
  if (caller.id !== memberId) throw new Refusal('forbidden');
}
