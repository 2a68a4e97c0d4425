import { type Sighting, sortOutArrivals } from '@/domain/notifications/arrivals';
import type { InboxNotification } from '@/domain/notifications/records';

import type { Search } from '../live/source';
import { cacheKey, loadValue, saveValue } from '../storage';

/** The bell and the PushService ask the same question, and so share one listener. */
export function newestUnread(userId: string): Search<keyof InboxNotification> {
  return {
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 5,
  };
}

let lastClaim: Promise<InboxNotification[]> = Promise.resolve([]);

/** The messages that are new to this device. Claims take turns, so no two get the same one. */
export function claimArrivals(
  accountId: string,
  unread: InboxNotification[],
): Promise<InboxNotification[]> {
  const claim = async (): Promise<InboxNotification[]> => {
    const key = cacheKey(accountId, 'notifications-seen');
    const { arrived, seen } = sortOutArrivals(unread, await loadValue<Sighting[]>(key));
    await saveValue(key, seen);
    return arrived;
  };
  lastClaim = lastClaim.then(claim, claim);
  return lastClaim;
}
