import { db } from '@/functions/src/core/firebase';
import { collection, read, readAll } from '@/functions/src/core/store';

import { addUser } from '../support/people';

test.each([
  ['document', ({ id }, transaction) => read(collection('users').doc(id), transaction)],
  [
    'search',
    async ({ email }, transaction) =>
      (await readAll(collection('users').where('email', '==', email), transaction))[0],
  ],
])('a transaction that is closed under a %s read runs again', async (_, find) => {
  const user = await addUser();
  const closed = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), {
    code: 3,
  });
  let attempts = 0;
  const found = await db.runTransaction((transaction) => {
    attempts += 1;
    if (attempts === 1) jest.spyOn(transaction, 'get').mockRejectedValueOnce(closed);
    return find(user, transaction);
  });
  expect([found.id, attempts]).toEqual([user.id, 2]);
});
