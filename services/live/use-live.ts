import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName, Collections } from '@/domain/collections';
import type { Identified } from '@/domain/stored-record';

import { useOnline } from '../connectivity';
import { keyOf, useCache } from './cache';
import { findFallbackEntry } from './fallback-entry';
import { type Live, mapLive } from './live';
import { type Search, select, type Source, withWrites } from './source';
import { useTroubles, watch } from './subscriptions';
import { useOutbox } from '../outbox/outbox';

const NO_RECORDS: Identified[] = [];

function useSource<T extends Identified>(requestedSource: Source | null): Live<T[]> {
  const key = requestedSource ? keyOf(requestedSource) : '';
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` is the serialized `requestedSource`
  const source = useMemo(() => requestedSource, [key]);
  useEffect(() => (source ? watch(source) : undefined), [source]);

  const online = useOnline();
  const errorCode = useTroubles((errorCodes) => errorCodes[key]);
  const exactEntry = useCache((entries) => entries[key]);
  const fallbackEntry = useCache((entries) =>
    source && !entries[key] ? findFallbackEntry(Object.values(entries), source) : undefined,
  );
  const pendingWrites = useOutbox(
    useShallow(({ items }) => items.filter((item) => item.collection === source?.collection)),
  );

  const exactRecords = exactEntry?.records;
  const fallbackRecords = fallbackEntry?.records;
  const data = useMemo(() => {
    if (!source) return NO_RECORDS;
    const records = fallbackRecords ? select(source, fallbackRecords) : exactRecords;
    return records && withWrites(source, records, pendingWrites);
  }, [source, exactRecords, fallbackRecords, pendingWrites]);

  return {
    data: data as T[] | undefined,
    trouble: online ? errorCode : 'offline',
    updatedAt: (exactEntry ?? fallbackEntry)?.updatedAt,
  };
}

/**
 * A live search: from the cache at once, then from the server, with unsent writes on top.
 * Filter by whole days, never by the current instant, or no two visits share a cache entry.
 * A null search finds nothing.
 */
export function useCollection<Name extends CollectionName>(
  collection: Name,
  search: Search<keyof Collections[Name] & string> | null,
): Live<Collections[Name][]> {
  return useSource(search && { collection, ...search });
}

/** One live record; null if there is none. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): Live<Collections[Name] | null> {
  const found = useSource<Collections[Name]>(id ? { collection, id } : null);
  return mapLive(found, (records) => records.find((record) => record.id === id) ?? null);
}
