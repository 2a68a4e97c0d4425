import type { InboxNotification } from '@/domain/notifications/records';
import { readOnce } from '@/services/live/read-once';
import { updateRecord } from '@/services/outbox/outbox';

export async function markRead(notifications: InboxNotification[]): Promise<void> {
  const unread = notifications.filter(({ read }) => !read);
  await Promise.all(unread.map(({ id }) => updateRecord('notifications', id, { read: true })));
}

/** Once the thing itself is open, what was said about it is read. Offline, the dot simply stays. */
export function markReadByLink(userId: string, link: string): void {
  readOnce('notifications', {
    where: [
      ['userId', '==', userId],
      ['link', '==', link],
      ['read', '==', false],
    ],
    limit: 10,
  })
    .then(markRead)
    .catch(console.warn);
}
