import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import { db } from '../core/firebase';

const PAGE_SIZE = 400;

/** Goes through any number of documents, with a page of them in memory. */
export async function eachPage<T>(
  query: Query<T>,
  work: (page: QueryDocumentSnapshot<T>[]) => Promise<unknown>,
): Promise<void> {
  let rest = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await rest.get();
    if (docs.length > 0) await work(docs);
    if (docs.length < PAGE_SIZE) return;
    rest = query.limit(PAGE_SIZE).startAfter(docs.at(-1));
  }
}

export function writeEach<T>(
  query: Query<T>,
  write: (batch: WriteBatch, document: QueryDocumentSnapshot<T>) => unknown,
): Promise<void> {
  return eachPage(query, (page) => {
    const batch = db.batch();
    for (const document of page) write(batch, document);
    return batch.commit();
  });
}

export function deleteEach<T>(query: Query<T>): Promise<void> {
  return writeEach(query, (batch, { ref }) => batch.delete(ref));
}
