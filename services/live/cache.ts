import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

import { type CacheEntry, loadCacheEntries, saveCacheEntry } from './cache-storage';
import { type Source, withWrites } from './source';
import type { Write } from '../outbox/write';
import { useSession } from '../session/session';

export const useCache = create<Record<string, CacheEntry>>(() => ({}));

export function keyOf(source: Source): string {
  return JSON.stringify(source);
}

/** Loads the stored cache of `accountId` into memory, so that screens can read it synchronously. */
export async function restoreCache(accountId: string): Promise<void> {
  const entries = await loadCacheEntries(accountId);
  useCache.setState(Object.fromEntries(entries.map((entry) => [keyOf(entry.source), entry])), true);
}

export function setCacheEntry(entry: CacheEntry): void {
  const { accountId } = useSession.getState();
  if (!accountId) return;
  const sourceKey = keyOf(entry.source);
  const cachedRecords = useCache.getState()[sourceKey]?.records;
  // Unchanged records keep their reference, so that memoized values stay valid.
  const records =
    cachedRecords && isEqual(cachedRecords, entry.records) ? cachedRecords : entry.records;
  useCache.setState({ [sourceKey]: { ...entry, records } });
  saveCacheEntry(accountId, sourceKey, entry).catch((error: unknown) => {
    console.warn(`Failed to store a cache entry of collection ${entry.source.collection}.`, error);
  });
}

/** Keeps a committed `write` visible until the listeners deliver a snapshot that includes it. */
export function applyWriteToCache(write: Write): void {
  for (const entry of Object.values(useCache.getState())) {
    const records = withWrites(entry.source, entry.records, [write]);
    if (!isEqual(records, entry.records)) setCacheEntry({ ...entry, records });
  }
}
