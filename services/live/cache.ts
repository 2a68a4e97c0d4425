import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

import type { CollectionName } from '@/domain/collections';
import type { Identified } from '@/domain/stored-record';

import type { Write } from '../outbox/write';
import { useSession } from '../session/session';
import { cacheKey, loadValuesUnder, removeValues, saveValue } from '../storage';
import { type Source, withWrites } from './source';

export interface CacheEntry {
  source: Source;
  records: Identified[];
  /** When the server last vouched for these records. */
  updatedAt: Date;
}

const ENTRIES_KEPT = 120;

/** Health answers and signatures are never written to the device. */
const MEMORY_ONLY: readonly string[] = ['formSubmissions'];

export const useCache = create<Record<string, CacheEntry>>(() => ({}));

export function keyOf(source: Source): string {
  return JSON.stringify(source);
}

function isWhole(entry: Partial<CacheEntry> | undefined): entry is CacheEntry {
  return Boolean(entry?.source) && Array.isArray(entry?.records) && entry.updatedAt instanceof Date;
}

/** Brings an account's cache into memory, so that screens open from it with no wait. */
export async function restoreCache(accountId: string): Promise<void> {
  const stored = await loadValuesUnder<Partial<CacheEntry>>(cacheKey(accountId, 'live'));
  const newest = stored
    .map(([, entry]) => entry)
    .filter(isWhole)
    .sort((a, b) => b.updatedAt.getTime() - a.updatedAt.getTime());
  // Without the profile the app could not open offline at all.
  const kept = newest.filter((entry, rank) => rank < ENTRIES_KEPT || entry.source.id === accountId);
  useCache.setState(Object.fromEntries(kept.map((entry) => [keyOf(entry.source), entry])), true);
  void removeValues(
    stored.filter(([, entry]) => !kept.includes(entry as CacheEntry)).map(([key]) => key),
  );
}

export function remember(entry: CacheEntry): void {
  const { accountId } = useSession.getState();
  if (!accountId) return;
  const key = keyOf(entry.source);
  const known = useCache.getState()[key]?.records;
  // Unchanged records keep their identity, so nothing that depends on them runs again.
  useCache.setState({
    [key]: known && isEqual(known, entry.records) ? { ...entry, records: known } : entry,
  });
  if (MEMORY_ONLY.includes(entry.source.collection satisfies CollectionName)) return;
  saveValue(cacheKey(accountId, 'live', key), entry).catch((error: unknown) => {
    console.warn('The cache could not be saved.', error);
  });
}

/** Keeps a delivered write on screen until the listeners have caught up with it. */
export function rememberWrite(write: Write): void {
  for (const entry of Object.values(useCache.getState())) {
    const records = withWrites(entry.source, entry.records, [write]);
    if (!isEqual(records, entry.records)) remember({ ...entry, records });
  }
}
