import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';
import { notify } from '../notifications/notify';

export const sendNotification: Handler<'sendNotification'> = ({ id, userId, ...text }, { now }) =>
  db.runTransaction(async (transaction) => {
    const user = await readOrRefuse(collection('users').doc(userId), transaction);
    if (await read(collection('notifications').doc(id), transaction)) return;
    notify(transaction, user, { id, topic: 'classes', link: '/inbox', text: () => text }, now);
  });
