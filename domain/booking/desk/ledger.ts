import { Refusal } from '../../refusal';
import { addDays } from '../../time/calendar-date';
import { studioDate } from '../../time/studio-time';
import type { BookingInput } from '../contracts';
import { type HistoryEntry, historyLine } from '../history';
import type { Booking, Package, SessionChange } from '../records';
import { canBeWaived } from '../states';
import type { Desk } from './desk';

const DAYS_TO_REBOOK = 7;

/** The one place that changes a count, and it always writes the line that says why. */
export function changeCount(desk: Desk, paid: Package, entry: HistoryEntry): void {
  const usedSessions = paid.usedSessions + entry.delta;
  if (usedSessions < 0 || usedSessions > paid.totalSessions) {
    throw new Refusal('countOutOfRange', { total: paid.totalSessions });
  }
  desk.put('packages', {
    ...paid,
    usedSessions,
    remainingSessions: paid.totalSessions - usedSessions,
  });
  desk.put('sessionHistory', historyLine(paid, entry, desk));
}

/** Gives a booking's session back to the package that paid for it. */
export async function returnSession(
  desk: Desk,
  booking: Booking,
  change: SessionChange,
  reason = '',
): Promise<void> {
  if (!booking.charged) return;
  const paid = await desk.require('packages', booking.packageId);
  const rebookBy = addDays(studioDate(booking.startsAt), DAYS_TO_REBOOK);
  const endDate = change === 'studioCancelled' && paid.endDate < rebookBy ? rebookBy : paid.endDate;
  // A correction may already have given every session back.
  const delta = paid.usedSessions > 0 ? -1 : 0;
  changeCount(
    desk,
    { ...paid, endDate },
    { id: `${booking.id}-return`, change, delta, booking, reason },
  );
  desk.put('bookings', { ...booking, charged: false });
}

export async function waiveCharge(
  desk: Desk,
  { bookingId, reason }: BookingInput<'waiveCharge'>,
): Promise<void> {
  const booking = await desk.require('bookings', bookingId);
  if (!booking.charged) return;
  if (!canBeWaived(booking)) throw new Refusal('nothingToWaive');
  await returnSession(desk, booking, 'waived', reason);
  desk.tell({ kind: 'waived', userId: booking.memberId, classId: booking.classId, about: booking });
}

export async function correctSessions(
  desk: Desk,
  input: BookingInput<'correctSessions'>,
): Promise<void> {
  const { correctionId: id, delta, reason } = input;
  if (await desk.get('sessionHistory', id)) return;
  changeCount(desk, await desk.require('packages', input.packageId), {
    id,
    change: 'corrected',
    delta,
    reason,
  });
}
