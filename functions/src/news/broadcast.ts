import type { DocumentReference } from 'firebase-admin/firestore';

import { personalId, type Publication } from '@/domain/news/records';
import type { User } from '@/domain/user';

import { deleteEach, eachPage } from './each-page';
import { db } from '../core/firebase';
import { collection, readOrRefuse } from '../core/store';
import { type Message, notify } from '../notifications/notify';

/** A message's id names its user, so a second run finds it, and leaves it read or unread as it is. */
function notifyOnce(
  users: User[],
  about: DocumentReference<Publication>,
  message: Message,
): Promise<void> {
  const idFor = (user: User): string => `${about.parent.id}_${personalId(about.id, user.id)}`;
  return db.runTransaction(async (transaction) => {
    // Stops if the publication has been deleted meanwhile.
    await readOrRefuse(about, transaction);
    const sent = await transaction.getAll(
      ...users.map((user) => collection('notifications').doc(idFor(user))),
    );
    for (const user of users.filter((_, index) => !sent[index]?.exists))
      notify(transaction, user, { ...message, id: idFor(user) }, new Date());
  });
}

/** Tells everyone who wants studio news. After a failure, running it again reaches the rest. */
export async function broadcast(
  about: DocumentReference<Publication>,
  message: Message,
  isFor: (user: User) => boolean,
): Promise<void> {
  await eachPage(collection('users').where('newsOptIn', '==', true), async (page) => {
    const users = page.map((user) => user.data()).filter(isFor);
    if (users.length > 0) await notifyOnce(users, about, message);
  });
  await about.update({ notified: true });
}

export function retract(link: string): Promise<void> {
  return deleteEach(collection('notifications').where('link', '==', link));
}
