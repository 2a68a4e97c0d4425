import type { Transaction } from 'firebase-admin/firestore';

import type { Collections } from '@/domain/collections';

import { collection, readAll } from '../core/store';

/** The records of one collection that belong to a package. */
export function ofPackage<Name extends 'bookings' | 'installments' | 'payments' | 'sessionHistory'>(
  name: Name,
  packageId: string,
  transaction: Transaction,
): Promise<Collections[Name][]> {
  return readAll(collection(name).where('packageId', '==', packageId), transaction);
}
