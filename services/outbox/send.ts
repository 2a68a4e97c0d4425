import partition from 'lodash/partition';

import { Refusal } from '@/domain/refusal';
import { mediaStore } from '@/services/media/media-store';

import { takeTurns } from './in-turn';
import type { OutboxItem } from './write';
import { auth } from '../firebase/app';
import { toRefusal } from '../firebase/errors';
import { commit } from '../firebase/firestore';
import { dropKeptPicture, sendKeptPicture } from '../media/kept-pictures';
import { useSession } from '../session/session';

/** A week of photos sent side by side could all time out on a slow connection. */
const uploadInTurn = takeTurns();

/**
 * Firebase acts as whoever is signed in when a request starts, and holds a pending write for that
 * user alone. So it is enough to check who that is at the start of every step.
 */
async function stepAs(accountId: string, step: () => Promise<unknown>): Promise<void> {
  try {
    await auth.authStateReady();
    if (useSession.getState().accountId !== accountId) throw new Refusal('signedOut');
    await step();
  } catch (error) {
    throw toRefusal(error);
  }
}

/** In this order, no record ever names a picture that the server does not have. */
export async function sendAs(accountId: string, item: OutboxItem): Promise<void> {
  const values = item.kind === 'delete' ? [] : Object.values(item.fields);
  const [named, dropped] = partition(item.pictures, (path) => values.includes(path));

  for (const path of named)
    await uploadInTurn(() => stepAs(accountId, () => sendKeptPicture(path)));
  await stepAs(accountId, () => commit(item));
  for (const path of dropped)
    await stepAs(accountId, () => Promise.all([dropKeptPicture(path), mediaStore.remove(path)]));
}
