import orderBy from 'lodash/orderBy';

import type { CollectionName } from '@/domain/collections';
import { type Filter, passes } from '@/domain/filters';
import type { Identified } from '@/domain/stored-record';

import type { Write } from '../outbox/write';

export interface Search<Field extends string = string> {
  where?: Filter<Field>[];
  orderBy?: [Field, 'asc' | 'desc'];
  limit?: number;
}

/** One document, or a search. It is plain data, so that it is its own key in the cache. */
export interface Source extends Search {
  collection: CollectionName;
  id?: string;
}

/** What Firestore would answer if these were all the records of the collection. */
export function select<T extends Identified>(source: Source, records: T[]): T[] {
  const found = records.filter(
    (record) =>
      (source.id === undefined || record.id === source.id) && passes(record, source.where ?? []),
  );
  const [field, direction] = source.orderBy ?? ['id', 'asc'];
  return orderBy(found, [field, 'id'], [direction, direction]).slice(0, source.limit);
}

/** A source's records as they will be once the writes have arrived. */
export function withWrites<T extends Identified>(
  source: Source,
  records: T[],
  writes: readonly Write[],
): T[] {
  const relevant = writes.filter((write) => write.collection === source.collection);
  if (relevant.length === 0) return records;

  const byId = new Map(records.map((record) => [record.id, record]));
  for (const write of relevant) {
    const before = byId.get(write.id);
    if (write.kind === 'delete') byId.delete(write.id);
    else if (write.kind === 'set') byId.set(write.id, { ...write.fields, id: write.id } as T);
    else if (before) byId.set(write.id, { ...before, ...write.fields });
  }
  return select(source, [...byId.values()]);
}
