import type { PushMessage } from '@/domain/notifications/message';
import type { InboxNotification } from '@/domain/notifications/records';

import { newId } from '../ids';
import { notifier } from './notifier';
import type { PushService } from './push-types';
import { claimArrivals, newestUnread } from './unread';
import { keyOf, useCache } from '../live/cache';
import type { CacheEntry } from '../live/cache-storage';
import type { Source } from '../live/source';
import { watch } from '../live/subscriptions';
import { callServer } from '../server';
import { useSession } from '../session/session';

const handlers = new Set<(message: PushMessage) => void>();

async function handOut(accountId: string, unread: InboxNotification[]): Promise<void> {
  for (const message of await claimArrivals(accountId, unread))
    handlers.forEach((handler) => handler(message));
}

/** Messages travel through the user's inbox in Firestore, so there is no push vendor. */
export const pushService: PushService = {
  register: () => notifier.ask(),

  send: (userId, title, body) =>
    callServer('sendNotification', { id: newId(), userId, title, body }),

  onReceive(handler) {
    const { accountId } = useSession.getState();
    if (!accountId) return () => undefined;

    const source: Source = { collection: 'notifications', ...newestUnread(accountId) };
    const key = keyOf(source);
    handlers.add(handler);
    const report = (entry: CacheEntry | undefined): void => {
      if (entry) handOut(accountId, entry.records as InboxNotification[]).catch(console.warn);
    };
    report(useCache.getState()[key]);
    const stopReporting = useCache.subscribe(({ [key]: entry }, before) => {
      if (entry !== before[key]) report(entry);
    });
    const stopWatching = watch(source);
    return () => {
      handlers.delete(handler);
      stopReporting();
      stopWatching();
    };
  },
};
