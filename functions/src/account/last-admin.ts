import type { Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/refusal';
import type { User } from '@/domain/user';

import { collection, readAll } from '../core/store';

/** Call it in the transaction that takes the role away, so that two admins cannot both leave. */
export async function requireAnotherAdmin(transaction: Transaction, leaving: User): Promise<void> {
  if (leaving.role !== 'admin') return;
  const admins = await readAll(
    collection('users').where('role', '==', 'admin').limit(2),
    transaction,
  );
  if (admins.every(({ id }) => id === leaving.id)) throw new Refusal('lastAdmin');
}
