import type { Transaction } from 'firebase-admin/firestore';
import isMatch from 'lodash/isMatch';

import type { Collections } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import { collection, readAll } from '../core/store';

/** The records of one collection that belong to a package. */
export function ofPackage<Name extends 'bookings' | 'installments' | 'payments' | 'sessionHistory'>(
  name: Name,
  packageId: string,
  transaction: Transaction,
): Promise<Collections[Name][]> {
  return readAll(collection(name).where('packageId', '==', packageId), transaction);
}

/** A form that is edited after its reply was lost must not look as if the edit had been saved. */
export function requireSame<Saved extends object>(saved: Saved, sentAgain: Partial<Saved>): void {
  if (!isMatch(saved, sentAgain)) throw new Refusal('alreadySaved');
}
