import maxBy from 'lodash/maxBy';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName, Collections } from '@/domain/collections';
import type { Identified } from '@/domain/stored-record';

import { useOnline } from '../connectivity';
import { keyOf, useCache } from './cache';
import type { CacheEntry } from './cache-storage';
import { type Live, mapLive } from './live';
import { type Search, type Source, withWrites } from './source';
import { useTroubles, watch } from './subscriptions';
import { useOutbox } from '../outbox/outbox';

const NONE: Identified[] = [];

/** A record seen in a list opens at once from that list's entry, offline too. */
function searchHolding(
  entries: Record<string, CacheEntry>,
  wanted: Source | null,
): CacheEntry | undefined {
  if (wanted?.id === undefined) return undefined;
  const holding = Object.values(entries).filter(
    ({ source, records }) =>
      source.collection === wanted.collection && records.some(({ id }) => id === wanted.id),
  );
  return maxBy(holding, 'updatedAt');
}

function useSource<T extends Identified>(asked: Source | null): Live<T[]> {
  const key = asked ? keyOf(asked) : '';
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key is the source, as text
  const source = useMemo(() => asked, [key]);
  useEffect(() => (source ? watch(source) : undefined), [source]);

  const online = useOnline();
  const trouble = useTroubles((troubles) => troubles[key]);
  const entry = useCache((entries) => entries[key] ?? searchHolding(entries, source));
  const unsent = useOutbox(
    useShallow(({ items }) => items.filter((item) => item.collection === source?.collection)),
  );
  const records = entry?.records;
  const data = useMemo(
    () => (source ? records && withWrites(source, records, unsent) : NONE),
    [source, records, unsent],
  );

  return {
    data: data as T[] | undefined,
    trouble: online ? trouble : 'offline',
    updatedAt: entry?.updatedAt,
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
