import type { DocumentReference } from 'firebase-admin/firestore';

import type { Language } from '@/domain/localized';
import type { NotificationTopic } from '@/domain/notifications/records';
import type { User } from '@/domain/user';

import { collection } from '../core/store';

/** A transaction, a batch or a bulk writer. */
interface Writer {
  set<T>(reference: DocumentReference<T>, record: T): unknown;
}

export interface Message {
  /** Give one where the same message could be written twice. */
  id?: string;
  topic: NotificationTopic;
  text: (language: Language) => { title: string; body: string };
  link: string;
  aboutUserId?: string;
  alsoByMail?: boolean;
}

/** Puts a message in a user's inbox, in the same write as the change that it reports. */
export function notify(
  writer: Writer,
  user: Pick<User, 'id' | 'language'>,
  message: Message,
  now: Date,
): void {
  const { topic, link, aboutUserId = null } = message;
  const id = message.id ?? collection('notifications').doc().id;
  const { title, body } = message.text(user.language);
  const shared = { id, userId: user.id, body, createdAt: now };

  writer.set(collection('notifications').doc(id), {
    ...shared,
    topic,
    title,
    link,
    aboutUserId,
    read: false,
  });
  if (message.alsoByMail)
    writer.set(collection('mailQueue').doc(id), { ...shared, subject: title });
}
