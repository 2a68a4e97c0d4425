import type { User } from '../user';
import type { InboxNotification } from './records';

/** What a notification says, and where a tap on it leads. */
export type PushMessage = Pick<InboxNotification, 'id' | 'topic' | 'title' | 'body' | 'link'>;

export type ScheduledMessage = PushMessage & { at: Date };

/** The link of a message that is about nothing but itself. */
export const INBOX_LINK = '/inbox';

export function isWanted(
  { topic }: Pick<PushMessage, 'topic'>,
  user: Pick<User, 'pushOptIn' | 'newsOptIn'>,
): boolean {
  return topic === 'news' ? user.newsOptIn : user.pushOptIn;
}
