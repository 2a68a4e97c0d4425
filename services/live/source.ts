import orderBy from 'lodash/orderBy';

import type { CollectionName } from '@/domain/collections';
import type { Identified } from '@/domain/stored-record';

import type { Write } from '../outbox/write';

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export interface Search<Field extends string = string> {
  where?: [Field, Operator, unknown][];
  orderBy?: [Field, 'asc' | 'desc'];
  limit?: number;
}

/** One document, or a search. It is plain data, so that it is its own key in the cache. */
export interface Source extends Search {
  collection: CollectionName;
  id?: string;
}

const plain = (value: unknown): unknown => (value instanceof Date ? value.getTime() : value);

const TESTS: Record<Operator, (value: never, wanted: never) => boolean> = {
  '==': (value: unknown, wanted: unknown) => value === wanted,
  '<': (value: number, wanted: number) => value < wanted,
  '<=': (value: number, wanted: number) => value <= wanted,
  '>': (value: number, wanted: number) => value > wanted,
  '>=': (value: number, wanted: number) => value >= wanted,
  in: (value: unknown, wanted: unknown[]) => wanted.includes(value),
  'array-contains': (value: unknown[], wanted: unknown) => value.includes(wanted),
};

/** What Firestore would answer if these were all the records of the collection. */
export function select<T extends Identified>(source: Source, records: T[]): T[] {
  const found = records.filter(
    (record) =>
      (source.id === undefined || record.id === source.id) &&
      (source.where ?? []).every(([field, operator, wanted]) =>
        TESTS[operator](plain(record[field as keyof T]) as never, plain(wanted) as never),
      ),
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
