import { create } from 'zustand';

import type { CollectionName, Collections } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import { toRefusal } from '../firebase/errors';
import { commit } from '../firebase/firestore';
import { rememberWrite } from '../live/cache';
import { useSession } from '../session/session';
import { loadValuesUnder, removeValues, saveValue, storageKey } from '../storage';
import type { OutboxItem, Write } from './write';

/** The signed-in account's writes that the server has not taken yet, oldest first. */
export const useOutbox = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

let lastSequence = 0;

const keyFor = (accountId: string, item: OutboxItem): string =>
  storageKey('outbox', accountId, String(item.sequence));

async function deliver(accountId: string, item: OutboxItem): Promise<void> {
  try {
    await commit(item);
    rememberWrite(item);
    useOutbox.setState(({ items }) => ({ items: items.filter((other) => other !== item) }));
    await removeValues([keyFor(accountId, item)]);
  } catch (error) {
    const refused = { ...item, refusal: toRefusal(error).code };
    useOutbox.setState(({ items }) => ({
      items: items.map((other) => (other === item ? refused : other)),
    }));
  }
}

export async function openOutbox(accountId: string): Promise<void> {
  const stored = await loadValuesUnder<OutboxItem>(storageKey('outbox', accountId));
  const items = stored.flatMap(([, item]) => item ?? []).sort((a, b) => a.sequence - b.sequence);
  lastSequence = items.at(-1)?.sequence ?? 0;
  useOutbox.setState({ items });
  for (const item of items) void deliver(accountId, item);
}

export function closeOutbox(): void {
  useOutbox.setState({ items: [] });
}

/** Resolves once the write is safe on the device; it reaches the server when it can. */
async function enqueue(write: Write): Promise<void> {
  const { accountId } = useSession.getState();
  if (!accountId) throw new Refusal('signedOut');
  const item = { ...write, sequence: ++lastSequence };
  await saveValue(keyFor(accountId, item), item);
  useOutbox.setState(({ items }) => ({ items: [...items, item] }));
  void deliver(accountId, item);
}

export function saveRecord<Name extends CollectionName>(
  collection: Name,
  { id, ...fields }: Collections[Name],
): Promise<void> {
  return enqueue({ kind: 'set', collection, id, fields });
}

export function updateRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<Collections[Name]>,
): Promise<void> {
  return enqueue({ kind: 'update', collection, id, fields });
}

export function deleteRecord(collection: CollectionName, id: string): Promise<void> {
  return enqueue({ kind: 'delete', collection, id });
}
