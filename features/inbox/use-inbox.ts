import { useCollection } from '@/services/live/use-live';
import { newestUnread } from '@/services/push/unread';
import { useProfile } from '@/services/session/profile';

export function useHasUnread(): boolean {
  const { data = [] } = useCollection('notifications', newestUnread(useProfile().id));
  return data.length > 0;
}
