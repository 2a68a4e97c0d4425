import { Refusal } from '../../refusal';
import { studioDate } from '../../time/studio-time';
import type { Booking, ClassSession, Package } from '../records';
import { freeCancellationDeadline, payingPackage, sessionsLeft } from '../sessions';
import type { TimeSpan } from '../slots';
import type { Desk, Person } from './desk';
import { changeCount } from './ledger';
import { pendingRequests, settleRequest } from './line';
import { bookingsDuring, factsOf, packagesOf } from './lookups';

/** Checks that the member is free at that time and can pay, and gives the package that would. */
export async function admit(
  desk: Desk,
  memberId: string,
  span: TimeSpan,
  classId: string | null,
): Promise<Package> {
  const [today, date] = [studioDate(desk.now), studioDate(span.startsAt)];
  const [packages, clashes] = await Promise.all([
    packagesOf(desk, memberId, date < today ? date : today),
    bookingsDuring(desk, memberId, span),
  ]);
  if (clashes.some((clash) => clash.classId === classId)) throw new Refusal('alreadyBooked');
  const paying = payingPackage(packages, date);
  if (!paying)
    throw new Refusal(sessionsLeft(packages, today) > 0 ? 'noPackageForDate' : 'noSessionsLeft');
  if (clashes.length > 0) throw new Refusal('memberBusy');
  return paying;
}

/** Takes a seat and charges its session. If it refuses, it has changed nothing. */
export async function takeSeat(
  desk: Desk,
  session: ClassSession,
  member: Person,
  details: Pick<Booking, 'id'> & Partial<Pick<Booking, 'status' | 'weeklyBookingId'>>,
): Promise<Booking> {
  if (session.status === 'cancelled') throw new Refusal('classCancelled');
  const paying = await admit(desk, member.id, session, session.id);
  if (session.seatsTaken >= session.capacity) throw new Refusal('classFull');

  const booking = desk.put('bookings', {
    ...factsOf(session),
    classId: session.id,
    startsAt: session.startsAt,
    memberId: member.id,
    memberName: member.name,
    packageId: paying.id,
    status: 'booked',
    charged: true,
    freeCancelUntil: freeCancellationDeadline(session.startsAt, desk.now),
    cancelledBy: null,
    weeklyBookingId: null,
    createdAt: desk.now,
    ...details,
  });
  desk.put('classSessions', { ...session, seatsTaken: session.seatsTaken + 1 });
  changeCount(desk, paying, { id: `${booking.id}-charge`, change: 'booked', delta: 1, booking });

  // However the seat was given, it answers the member's request for it.
  const asked =
    session.line.length > 0
      ? await pendingRequests(desk, ['classId', '==', session.id], ['memberId', '==', member.id])
      : [];
  for (const request of asked)
    await settleRequest(desk, request, { status: 'approved', bookingId: booking.id });
  return booking;
}

/** Cancels a booking and frees its seat. Whether the session comes back is the caller's matter. */
export async function freeSeat(
  desk: Desk,
  booking: Booking,
  cancelledBy: 'member' | 'studio',
): Promise<Booking> {
  const session = await desk.require('classSessions', booking.classId);
  // Without its member a private session is a free slot again.
  const status = session.isPrivate ? 'cancelled' : session.status;
  desk.put('classSessions', { ...session, seatsTaken: session.seatsTaken - 1, status });
  if (status === 'scheduled' && session.line.length > 0 && session.startsAt > desk.now) {
    desk.tell({
      kind: 'seatFreed',
      userId: session.instructorId,
      classId: session.id,
      about: session,
    });
  }
  return desk.put('bookings', { ...booking, status: 'cancelled', cancelledBy });
}
