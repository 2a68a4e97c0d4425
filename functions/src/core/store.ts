import {
  type CollectionReference,
  type DocumentReference,
  GrpcStatus,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName, Collections } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import { fromDocument, type Identified, toDocument } from '@/domain/stored-record';

import { db } from './firebase';

/** A collection that reads and writes the domain's records: with their id, and Dates for instants. */
export function collection<Name extends CollectionName>(
  name: Name,
): CollectionReference<Collections[Name]> {
  return db.collection(name).withConverter<Collections[Name]>({
    toFirestore: (record: unknown) => toDocument(record as Identified),
    fromFirestore: (snapshot) => fromDocument(snapshot.id, snapshot.data()),
  });
}

/** A read may hear of its transaction's lost lock only as "closed", which the SDK would not retry. */
function asAbort(error: Error): never {
  const isClosed = error.message.includes('Transaction is invalid or closed');
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

export async function read<T>(
  reference: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T | undefined> {
  return (await (transaction ? transaction.get(reference).catch(asAbort) : reference.get())).data();
}

export async function readOrRefuse<T>(
  reference: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T> {
  const record = await read(reference, transaction);
  if (!record) throw new Refusal('notFound');
  return record;
}

export async function readAll<T>(query: Query<T>, transaction?: Transaction): Promise<T[]> {
  const snapshot = await (transaction ? transaction.get(query).catch(asAbort) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Writes any number of records, not atomically. */
export async function writeAll<Name extends CollectionName>(
  name: Name,
  records: readonly Collections[Name][],
): Promise<void> {
  const writer = db.bulkWriter();
  const writes = records.map((record) => writer.set(collection(name).doc(record.id), record));
  await Promise.all([...writes, writer.close()]);
}
