import type { Query, Transaction } from 'firebase-admin/firestore';

import { type Archive, Desk } from '@/domain/booking/desk/desk';
import type { BookingCollections } from '@/domain/booking/records';
import type { Identified } from '@/domain/stored-record';

import { messageFor } from './messages';
import { db } from '../core/firebase';
import type { Call } from '../core/handlers';
import { collection, read, readAll } from '../core/store';
import { notify } from '../notifications/notify';

type Work<Result> = (desk: Desk) => Promise<Result>;

/** A rush on one class makes its transactions collide more often than Firestore's five tries allow. */
const ATTEMPTS = 15;

export function firestoreArchive(transaction?: Transaction): Archive {
  return {
    get: (book, id) => read(collection(book).doc(id), transaction),
    find: (book, filters) =>
      readAll(
        filters.reduce(
          (query: Query<Identified>, filter) => query.where(...filter),
          collection(book),
        ),
        transaction,
      ),
  };
}

/** Runs the work, then writes its changes and its messages. The transaction can read no more after it. */
export async function workWithin<Result>(
  transaction: Transaction,
  { caller, now }: Call,
  work: Work<Result>,
): Promise<Result> {
  const desk = new Desk(firestoreArchive(transaction), caller, now);
  const result = await work(desk);

  await Promise.all(
    desk.events.map(async (event) => {
      const user = await read(collection('users').doc(event.userId));
      if (user) notify(transaction, user, messageFor(event), now);
    }),
  );
  for (const [book, records] of desk.changes) {
    for (const [id, record] of records) {
      const reference = collection(book).doc(id);
      if (record) transaction.set(reference, record as BookingCollections[typeof book]);
      else transaction.delete(reference);
    }
  }
  return result;
}

export function atDesk<Result>(call: Call, work: Work<Result>): Promise<Result> {
  return db.runTransaction((transaction) => workWithin(transaction, call, work), {
    maxAttempts: ATTEMPTS,
  });
}
