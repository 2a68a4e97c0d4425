import { Refusal } from '../../refusal';
import type { BookingInput } from '../contracts';
import type { Booking } from '../records';
import { cancelsForFree } from '../sessions';
import type { Desk, Person } from './desk';
import { returnSession } from './ledger';
import { pendingRequests, settleRequest } from './line';
import { attendanceIsOpen, holdsSeat } from '../states';
import { requireManager, requireOwner } from './lookups';
import { freeSeat, takeSeat } from './seats';

/** A private session goes with its only booking, so its instructor must hear of it. */
function tellIfTimeIsFreed(desk: Desk, booking: Booking): void {
  const { isPrivate, instructorId: userId, classId } = booking;
  if (isPrivate) desk.tell({ kind: 'scheduleCancelled', userId, classId, about: booking });
}

export async function cancelBooking(
  desk: Desk,
  { bookingId, acceptCharge }: BookingInput<'cancelBooking'>,
): Promise<{ returned: boolean }> {
  const booking = await desk.require('bookings', bookingId);
  requireOwner(desk, booking);
  if (!holdsSeat(booking)) return { returned: !booking.charged };
  if (booking.status !== 'booked' || booking.startsAt <= desk.now)
    throw new Refusal('classStarted');
  const returned = cancelsForFree(booking, desk.now);
  if (!returned && !acceptCharge) throw new Refusal('cancellationNowLate');

  const cancelled = await freeSeat(desk, booking, 'member');
  if (returned) await returnSession(desk, cancelled, 'cancelled');
  // Where others wait for the seat, the instructor has just been told that instead.
  if (desk.events.length === 0)
    desk.tell({
      kind: 'memberCancelled',
      userId: booking.instructorId,
      classId: booking.classId,
      about: booking,
      member: desk.caller,
    });
  return { returned };
}

/** Also returns the session of a member who had cancelled late: that class is not taking place. */
export async function cancelForStudio(desk: Desk, booking: Booking, reason: string): Promise<void> {
  if (!holdsSeat(booking) && !booking.charged) return;
  const cancelled = holdsSeat(booking) ? await freeSeat(desk, booking, 'studio') : booking;
  await returnSession(desk, cancelled, 'studioCancelled', reason);
  desk.tell({
    kind: 'studioCancelled',
    userId: booking.memberId,
    classId: booking.classId,
    about: booking,
    reason,
  });
}

export async function removeBooking(
  desk: Desk,
  { bookingId, reason }: BookingInput<'removeBooking'>,
): Promise<void> {
  const booking = await desk.require('bookings', bookingId);
  if (!holdsSeat(booking)) return;
  await cancelForStudio(desk, booking, reason);
  tellIfTimeIsFreed(desk, booking);
}

export async function bookMember(
  desk: Desk,
  { bookingId, classId }: BookingInput<'bookMember'>,
  member: Person,
): Promise<void> {
  const session = await desk.require('classSessions', classId);
  requireManager(desk, session);
  if (await desk.get('bookings', bookingId)) return;
  await takeSeat(desk, session, member, {
    id: bookingId,
    status: session.startsAt <= desk.now ? 'attended' : 'booked',
  });
  desk.tell({ kind: 'booked', userId: member.id, classId, about: session });
}

/** The session was charged with the booking, so no mark changes a count. */
export async function markAttendance(
  desk: Desk,
  { bookingIds, status }: BookingInput<'markAttendance'>,
): Promise<void> {
  for (const booking of await Promise.all(bookingIds.map((id) => desk.require('bookings', id)))) {
    requireManager(desk, booking);
    if (!holdsSeat(booking)) throw new Refusal('bookingCancelled');
    if (!attendanceIsOpen(booking, desk.now)) throw new Refusal('attendanceTooEarly');
    desk.put('bookings', { ...booking, status });
  }
}

/** For a member who is leaving: gives up their coming seats and their places in line. */
export async function releaseMember(desk: Desk, memberId: string): Promise<void> {
  for (const request of await pendingRequests(desk, ['memberId', '==', memberId])) {
    await settleRequest(desk, request, { status: 'withdrawn' });
  }
  const coming = await desk.find(
    'bookings',
    ['memberId', '==', memberId],
    ['startsAt', '>', desk.now],
  );
  for (const booking of coming.filter(holdsSeat)) {
    const cancelled = await freeSeat(desk, booking, 'member');
    if (cancelsForFree(booking, desk.now)) await returnSession(desk, cancelled, 'cancelled');
    tellIfTimeIsFreed(desk, booking);
  }
}
