import { discardAllWrites } from '@/services/outbox/outbox';
import { callServer } from '@/services/server';
import { signOut } from '@/services/session/session';
import { keysUnder, removeValues, storageKey } from '@/services/storage';

/** Sign-out keeps unsent work for the account's return. A deleted account never returns. */
export async function deleteOwnAccount(accountId: string): Promise<void> {
  await callServer('deleteMyAccount', {});
  await discardAllWrites();
  await signOut();
  const keys = await keysUnder(storageKey());
  await removeValues(keys.filter((key) => key.split('/').includes(accountId)));
}
