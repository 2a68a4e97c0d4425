import groupBy from 'lodash/groupBy';

import { Refusal } from '../../refusal';
import { studioDate, studioTime } from '../../time/studio-time';
import type { Booking, ClassSession } from '../records';
import type { Desk } from './desk';
import { bookingsDuring, classesDuring } from './lookups';
import { readAheadForMember } from './read-ahead';

/** `08.01.2027 19:00`, which reads the same in both languages. */
export function whenOf({ startsAt }: { startsAt: Date }): string {
  return `${studioDate(startsAt).split('-').reverse().join('.')} ${studioTime(startsAt)}`;
}

// Both run after the change is on the desk, so each record overlaps itself once.

export async function requireInstructorFree(desk: Desk, sessions: ClassSession[]): Promise<void> {
  const overlapping = await Promise.all(
    sessions.map((session) => classesDuring(desk, session.instructorId, session)),
  );
  const clash = sessions[overlapping.findIndex((found) => found.length > 1)];
  if (clash)
    throw new Refusal('instructorClash', { name: clash.instructorName, when: whenOf(clash) });
}

export async function requireMembersFree(desk: Desk, bookings: Booking[]): Promise<void> {
  const byMember = Object.entries(groupBy(bookings, 'memberId'));
  await Promise.all(byMember.map(([memberId, own]) => readAheadForMember(desk, memberId, own)));
  const overlapping = await Promise.all(
    bookings.map((booking) => bookingsDuring(desk, booking.memberId, booking)),
  );
  const clash = bookings[overlapping.findIndex((found) => found.length > 1)];
  if (clash) throw new Refusal('memberClash', { name: clash.memberName, when: whenOf(clash) });
}
