import { studioDate } from '../time/studio-time';
import type { User } from '../user';
import type { AppointmentRequest, Booking, ClassSession } from './records';

export const MOST_PENDING_REQUESTS = 10;

export type RequestState = AppointmentRequest['status'] | 'expired';

/** A pending request whose time has passed is expired; storage never says so. */
export function requestState(
  request: Pick<AppointmentRequest, 'status' | 'preferredStart'>,
  now: Date,
): RequestState {
  return request.status === 'pending' && request.preferredStart <= now ? 'expired' : request.status;
}

export function holdsSeat(booking: Booking): boolean {
  return booking.status !== 'cancelled';
}

export function seatsLeft(session: ClassSession): number {
  return session.capacity - session.seatsTaken;
}

/** Counted from 1. Undefined while there are seats enough for this request and all before it. */
export function placeInLine(session: ClassSession, requestId: string): number | undefined {
  const place = session.line.indexOf(requestId) + 1;
  return place > seatsLeft(session) ? place : undefined;
}

export function canBeWaived({ charged, status }: Booking): boolean {
  return charged && (status === 'cancelled' || status === 'absent');
}

/** From the day of the class on, so that those who come early can be ticked off. */
export function attendanceIsOpen({ startsAt }: { startsAt: Date }, now: Date): boolean {
  return studioDate(startsAt) <= studioDate(now);
}

export function mayManage(
  user: Pick<User, 'id' | 'role'>,
  { instructorId }: { instructorId: string },
): boolean {
  return user.role === 'admin' || user.id === instructorId;
}
