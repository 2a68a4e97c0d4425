import type { InboxNotification } from '@/domain/notifications/records';
import { useCollection } from '@/services/live/use-live';
import { type Pages, usePages } from '@/services/live/use-pages';
import { newestUnread } from '@/services/push/unread';
import { useProfile } from '@/services/session/profile';

export function useHasUnread(): boolean {
  const { data = [] } = useCollection('notifications', newestUnread(useProfile().id));
  return data.length > 0;
}

export function useNotifications(): Pages<InboxNotification> {
  return usePages('notifications', {
    where: [['userId', '==', useProfile().id]],
    orderBy: ['createdAt', 'desc'],
    limit: 25,
  });
}
