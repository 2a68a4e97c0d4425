import { AppState } from 'react-native';
import { create } from 'zustand';

import type { CollectionName, Collections } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import { useConnectivity } from '../connectivity';
import { Queue, type QueueState } from './queue';
import { sendAs } from './send';
import type { OutboxItem, Write } from './write';
import { applyWriteToCache } from '../live/cache';
import { dropKeptPicture } from '../media/kept-pictures';
import { loadValuesUnder, removeValues, saveValue, storageKey } from '../storage';

const EMPTY: QueueState = { items: [], storeFailed: false };

/** The signed-in account's queue, for screens. */
export const useOutbox = create<QueueState>(() => EMPTY);

let current: Queue | undefined;

// A store that cannot be read is shown through `storeFailed`.
const flush = (): void => void current?.flush().catch(console.warn);
useConnectivity.subscribe(flush);
AppState.addEventListener('change', flush);

export function openOutbox(accountId: string): Promise<void> {
  const folder = storageKey('outbox', accountId);
  closeOutbox();
  current = new Queue({
    load: async () =>
      (await loadValuesUnder<OutboxItem[]>(folder)).flatMap(([, lane]) => lane ?? []),
    store: (key, lane) =>
      lane.length > 0 ? saveValue(`${folder}/${key}`, lane) : removeValues([`${folder}/${key}`]),
    canSend: () => useConnectivity.getState().online,
    send: (item) => sendAs(accountId, item),
    onDelivered: applyWriteToCache,
    onChange: (state) => useOutbox.setState(state),
  });
  return current.flush();
}

export function closeOutbox(): void {
  current?.close();
  current = undefined;
  useOutbox.setState(EMPTY);
}

function queue(): Queue {
  if (!current) throw new Refusal('signedOut');
  return current;
}

interface WriteOptions extends Pick<Write, 'pictures'> {
  /** Keeps the write on the device for this long, so that a later one can still take its place. */
  holdMs?: number;
}

/** Like the two below, it resolves once the write is safe on the device; it is sent when it can be. */
export async function saveRecord<Name extends CollectionName>(
  collection: Name,
  { id, ...fields }: Collections[Name],
  { pictures, holdMs }: WriteOptions = {},
): Promise<void> {
  await queue().add({ kind: 'set', collection, id, fields, pictures }, holdMs);
}

export async function updateRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<Collections[Name]>,
): Promise<void> {
  await queue().add({ kind: 'update', collection, id, fields });
}

export async function deleteRecord(
  collection: CollectionName,
  id: string,
  { pictures, holdMs }: WriteOptions = {},
): Promise<void> {
  await queue().add({ kind: 'delete', collection, id, pictures }, holdMs);
}

export async function retryWrite(item: OutboxItem): Promise<void> {
  await queue().retry(item);
}

export async function discardWrite(item: OutboxItem): Promise<void> {
  await queue().discard(item);
  await Promise.all((item.pictures ?? []).map(dropKeptPicture));
}

/** For an account that has been deleted: it will never be back to send what it left. */
export async function discardAllWrites(): Promise<void> {
  await Promise.all(useOutbox.getState().items.map(discardWrite));
}
