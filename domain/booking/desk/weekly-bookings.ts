import maxBy from 'lodash/maxBy';

import { Refusal } from '../../refusal';
import { addDays, mondayOf } from '../../time/calendar-date';
import { studioDate } from '../../time/studio-time';
import type { BookingInput, PlannedDate } from '../contracts';
import type { BookingError } from '../errors';
import type { ClassSession } from '../records';
import { cancelForStudio } from './bookings';
import type { Desk, Person } from './desk';
import { holdsSeat } from '../states';
import { classesInScope, isClosed } from './lookups';
import { readAheadForMember } from './read-ahead';
import { takeSeat } from './seats';

async function trySeat(
  desk: Desk,
  session: ClassSession,
  member: Person,
  weeklyBookingId: string,
): Promise<BookingError | null> {
  if (session.startsAt <= desk.now) return 'timePassed';
  try {
    await takeSeat(desk, session, member, {
      id: `${weeklyBookingId}-${session.startsAt.getTime()}`,
      weeklyBookingId,
    });
  } catch (error) {
    if (error instanceof Refusal) return error.code as BookingError;
    throw error;
  }
  desk.tell({ kind: 'booked', userId: member.id, classId: session.id, about: session });
  return null;
}

/** Books each week of a series until the sessions run out. A preview is this, left unsaved. */
export async function planWeeks(
  desk: Desk,
  input: BookingInput<'bookWeekly'>,
  member: Person,
): Promise<PlannedDate[]> {
  const first = await desk.require('classSessions', input.classId);
  if (!first.seriesId) throw new Refusal('notWeekly');

  const sessions = await classesInScope(desk, first, 'following');
  await readAheadForMember(desk, member.id, sessions);

  const plan: PlannedDate[] = [];
  let expected = studioDate(first.startsAt);
  for (const session of sessions) {
    const date = studioDate(session.startsAt);
    for (; mondayOf(expected) <= mondayOf(date); expected = addDays(expected, 7)) {
      if (mondayOf(expected) === mondayOf(date)) continue;
      plan.push({
        date: expected,
        skipped: (await isClosed(desk, expected)) ? 'studioClosed' : 'classCancelled',
      });
    }
    const skipped = await trySeat(desk, session, member, input.weeklyBookingId);
    plan.push({ date, skipped });
    if (skipped === 'noSessionsLeft') break;
  }

  // After the last booked week, one date is enough to show where the packages end.
  const lastBooked = plan.map(({ skipped }) => skipped).lastIndexOf(null);
  const unpaid = plan.findIndex(
    ({ skipped }, index) => index > lastBooked && skipped === 'noPackageForDate',
  );
  return unpaid < 0 ? plan : plan.slice(0, unpaid + 1);
}

export async function bookWeekly(
  desk: Desk,
  input: BookingInput<'bookWeekly'>,
  member: Person,
): Promise<void> {
  if (await desk.get('weeklyBookings', input.weeklyBookingId)) return;
  await planWeeks(desk, input, member);
  const last = maxBy(
    await desk.find('bookings', ['weeklyBookingId', '==', input.weeklyBookingId]),
    'startsAt',
  );
  if (!last) throw new Refusal('nothingToBook');

  desk.put('weeklyBookings', {
    id: input.weeklyBookingId,
    memberId: member.id,
    lastClassId: last.classId,
    lastDate: studioDate(last.startsAt),
    active: true,
  });
}

export async function endWeeklyBooking(
  desk: Desk,
  { weeklyBookingId }: BookingInput<'endWeeklyBooking'>,
): Promise<void> {
  desk.put('weeklyBookings', {
    ...(await desk.require('weeklyBookings', weeklyBookingId)),
    active: false,
  });
  const bookings = await desk.find('bookings', ['weeklyBookingId', '==', weeklyBookingId]);
  for (const booking of bookings) {
    if (holdsSeat(booking) && booking.startsAt > desk.now) await cancelForStudio(desk, booking, '');
  }
}
