import type { Transaction } from 'firebase-admin/firestore';

import { releaseMember } from '@/domain/booking/desk/bookings';
import { changeTeaching } from '@/domain/booking/desk/instructors';
import type { User } from '@/domain/user';

import { atDesk, workWithin } from './firestore-desk';
import { db } from '../core/firebase';
import type { Call } from '../core/handlers';

export function releaseSeats(memberId: string, call: Call): Promise<void> {
  return atDesk(call, (desk) => releaseMember(desk, memberId));
}

/** It reads and then writes: call it after the transaction's other reads, and before its writes. */
export function setTeaching(
  transaction: Transaction,
  user: User,
  teaches: boolean,
  now: Date,
): Promise<void> {
  return workWithin(transaction, { caller: user, now }, (desk) =>
    changeTeaching(desk, user, teaches),
  );
}

const NAME_COPIES = [
  ['bookings', 'memberId', 'memberName'],
  ['bookings', 'instructorId', 'instructorName'],
  ['appointmentRequests', 'memberId', 'memberName'],
  ['appointmentRequests', 'instructorId', 'instructorName'],
  ['classSessions', 'instructorId', 'instructorName'],
  ['instructors', '__name__', 'name'],
] as const;

export async function renameInSchedule({ id, name }: Pick<User, 'id' | 'name'>): Promise<void> {
  const writer = db.bulkWriter();
  const writes: Promise<unknown>[] = [];
  for (const [book, idField, nameField] of NAME_COPIES) {
    const { docs } = await db.collection(book).where(idField, '==', id).select().get();
    writes.push(...docs.map(({ ref }) => writer.update(ref, { [nameField]: name })));
  }
  await Promise.all([...writes, writer.close()]);
}
