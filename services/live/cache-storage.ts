import sortBy from 'lodash/sortBy';
import { LRUCache } from 'lru-cache';

import type { CollectionName } from '@/domain/collections';
import type { Identified } from '@/domain/stored-record';

import {
  cacheKey,
  deserializeValue,
  loadSerializedValuesUnder,
  removeValues,
  saveSerializedValue,
  serializeValue,
} from '../storage';
import type { Source } from './source';

export interface CacheEntry {
  source: Source;
  records: Identified[];
  /** The time of the last server snapshot for `source`. */
  updatedAt: Date;
}

const MAX_ENTRY_COUNT = 120;
/** On Android, AsyncStorage holds 6 MB in total, and the outbox must always fit. */
const MAX_TOTAL_BYTES = 2_500_000;
/** On Android, one value above about 2 MB fails every read that includes its key. */
const MAX_ENTRY_BYTES = 1_900_000;

/** Health answers and signatures are never written to the device. */
const MEMORY_ONLY_COLLECTIONS: readonly CollectionName[] = ['formSubmissions'];

function createEvictionIndex(): LRUCache<string, number> {
  return new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: (byteLength) => byteLength,
    noDisposeOnSet: true,
    dispose: (_byteLength, storageKey) => void removeValues([storageKey]).catch(console.warn),
  });
}

/** The byte length of each evictable entry, by storage key. Removing a key deletes its value. */
let evictionIndex = createEvictionIndex();

function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function isValidEntry(entry: Partial<CacheEntry> | undefined): entry is CacheEntry {
  return Boolean(entry?.source) && Array.isArray(entry?.records) && entry.updatedAt instanceof Date;
}

/** The profile is never evicted, because the app cannot start offline without it. */
function isEvictable({ source }: CacheEntry, accountId: string): boolean {
  return source.collection !== 'users' || source.id !== accountId;
}

/** Returns the stored entries of `accountId`, and deletes the corrupt ones. */
export async function loadCacheEntries(accountId: string): Promise<CacheEntry[]> {
  const validItems: { storageKey: string; entry: CacheEntry; byteLength: number }[] = [];
  const corruptKeys: string[] = [];
  for (const [storageKey, text] of await loadSerializedValuesUnder(cacheKey(accountId, 'live'))) {
    const entry = deserializeValue<Partial<CacheEntry>>(text);
    if (text && isValidEntry(entry))
      validItems.push({ storageKey, entry, byteLength: getByteLength(text) });
    else corruptKeys.push(storageKey);
  }
  removeValues(corruptKeys).catch(console.warn);

  evictionIndex = createEvictionIndex();
  for (const { storageKey, entry, byteLength } of sortBy(validItems, 'entry.updatedAt')) {
    if (isEvictable(entry, accountId)) evictionIndex.set(storageKey, byteLength);
  }
  return validItems.map(({ entry }) => entry);
}

/** Stores `entry` under `sourceKey`, and evicts the least recently written entries to make room. */
export async function saveCacheEntry(
  accountId: string,
  sourceKey: string,
  entry: CacheEntry,
): Promise<void> {
  if (MEMORY_ONLY_COLLECTIONS.includes(entry.source.collection)) return;

  const storageKey = cacheKey(accountId, 'live', sourceKey);
  const text = serializeValue(entry);
  const byteLength = getByteLength(text);
  if (byteLength > MAX_ENTRY_BYTES) {
    evictionIndex.delete(storageKey);
    return;
  }

  if (isEvictable(entry, accountId)) evictionIndex.set(storageKey, byteLength);
  await saveSerializedValue(storageKey, text);
}
