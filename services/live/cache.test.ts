import { setImmediate as flushPendingWrites } from 'node:timers/promises';

import range from 'lodash/range';

import { androidAsyncStorage } from '@/test/support/android-async-storage';

import { loadValue, saveValue, storageKey } from '../storage';
import { restoreCache, setCacheEntry, useCache } from './cache';

const ACCOUNT_ID = 'elif';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('@/test/support/android-async-storage').androidAsyncStorage,
);
jest.mock('../session/session', () => ({
  useSession: { getState: () => ({ accountId: 'elif' }) },
}));

async function cacheDocument(id, text = '', collection = 'recipes') {
  setCacheEntry({ source: { collection, id }, records: [{ id, text }], updatedAt: new Date() });
  await flushPendingWrites();
}

async function cacheDocuments(documentCount, bytesPerDocument) {
  for (const index of range(documentCount))
    await cacheDocument(`recipe-${index}`, 'x'.repeat(bytesPerDocument));
}

async function getCachedIdsAfterRestart() {
  useCache.setState({}, true);
  await restoreCache(ACCOUNT_ID);
  return Object.values(useCache.getState()).map(({ source }) => source.id);
}

beforeEach(async () => {
  await androidAsyncStorage.clear();
  await restoreCache(ACCOUNT_ID);
});

test('an entry of 1.5 MB is restored', async () => {
  await cacheDocument('large', 'x'.repeat(1_500_000));

  expect(await getCachedIdsAfterRestart()).toEqual(['large']);
});

test('an entry above 2 MB of UTF-8 does not prevent the others from being restored', async () => {
  await cacheDocument('small');
  await cacheDocument('oversized', 'ş'.repeat(1_100_000));

  expect(await getCachedIdsAfterRestart()).toEqual(['small']);
});

test('an entry above 2 MB stays available in memory', async () => {
  await cacheDocument('oversized', 'x'.repeat(2_200_000));

  expect(Object.values(useCache.getState())).toMatchObject([{ source: { id: 'oversized' } }]);
});

test('an entry that grows above 2 MB leaves no stale copy', async () => {
  await cacheDocument('growing');
  await cacheDocument('growing', 'x'.repeat(2_200_000));

  expect(await getCachedIdsAfterRestart()).toEqual([]);
});

test('the outbox can still be written after 8 MB of query results', async () => {
  const outboxKey = storageKey('outbox', ACCOUNT_ID, 'meals');
  await cacheDocuments(40, 200_000);

  await saveValue(outboxKey, 'x'.repeat(200_000));

  expect(await loadValue(outboxKey)).toHaveLength(200_000);
});

test('the least recently written entry is evicted first', async () => {
  for (const id of ['first', 'second', 'first', 'third'])
    await cacheDocument(id, 'x'.repeat(1_000_000));

  expect((await getCachedIdsAfterRestart()).sort()).toEqual(['first', 'third']);
});

test('an updated entry counts with its new size', async () => {
  await cacheDocument('growing');
  await cacheDocument('other', 'x'.repeat(1_500_000));
  await cacheDocument('growing', 'x'.repeat(1_500_000));

  expect(await getCachedIdsAfterRestart()).toEqual(['growing']);
});

test('restored entries count towards the size limit', async () => {
  await cacheDocument('before-restart', 'x'.repeat(1_500_000));
  await restoreCache(ACCOUNT_ID);
  await cacheDocument('after-restart', 'x'.repeat(1_500_000));

  expect(await getCachedIdsAfterRestart()).toEqual(['after-restart']);
});

test('at most 120 entries are restored', async () => {
  await cacheDocuments(130, 10);

  expect(await getCachedIdsAfterRestart()).toHaveLength(120);
});

test('the profile is never evicted', async () => {
  await cacheDocument(ACCOUNT_ID, '', 'users');
  await cacheDocuments(130, 30_000);

  expect(await getCachedIdsAfterRestart()).toContain(ACCOUNT_ID);
});

test('form submissions are never written to storage', async () => {
  await cacheDocument('health', 'asthma', 'formSubmissions');

  expect(await androidAsyncStorage.getAllKeys()).toEqual([]);
});
