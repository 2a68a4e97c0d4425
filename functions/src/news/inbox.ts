import { INBOX_LINK } from '@/domain/notifications/message';

import { writeEach } from './each-page';
import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';
import { notify } from '../notifications/notify';

export const sendNotification: Handler<'sendNotification'> = ({ id, userId, ...text }, { now }) =>
  db.runTransaction(async (transaction) => {
    const user = await readOrRefuse(collection('users').doc(userId), transaction);
    if (await read(collection('notifications').doc(id), transaction)) return;
    notify(transaction, user, { id, topic: 'classes', link: INBOX_LINK, text: () => text }, now);
  });

export const markInboxRead: Handler<'markInboxRead'> = (_input, { caller, now }) =>
  writeEach(
    collection('notifications')
      .where('userId', '==', caller.id)
      .where('read', '==', false)
      .where('createdAt', '<=', now)
      .orderBy('createdAt', 'desc'),
    (batch, { ref }) => batch.update(ref, { read: true }),
  );
