import type { User } from '../user';
import type { Booking, Package, SessionChange, SessionHistoryLine } from './records';

export interface HistoryEntry {
  id: string;
  change: SessionChange;
  delta: number;
  booking?: Pick<Booking, 'id' | 'title' | 'startsAt'>;
  reason?: string;
}

/** It holds no name, so that it can stay with the payment records when an account is deleted. */
export function historyLine(
  paid: Pick<Package, 'id' | 'memberId'>,
  { id, change, delta, booking, reason = '' }: HistoryEntry,
  { caller, now }: { caller: Pick<User, 'id' | 'role'>; now: Date },
): SessionHistoryLine {
  return {
    id,
    memberId: paid.memberId,
    packageId: paid.id,
    change,
    delta,
    bookingId: booking?.id ?? null,
    classTitle: booking?.title ?? null,
    classStartsAt: booking?.startsAt ?? null,
    reason,
    actorId: caller.id,
    actorRole: caller.role,
    createdAt: now,
  };
}
