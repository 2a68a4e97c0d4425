import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import isMatch from 'lodash/isMatch';

import { requireAnotherAdmin } from './last-admin';
import { findPersonalRecords, type Held } from './personal-records';
import { releaseSeats, setTeaching } from '../booking/people';
import { auth, db } from '../core/firebase';
import type { Call } from '../core/handlers';
import { collection, read, readAll } from '../core/store';
import { keepOnly } from '../media/files';

/** Refuses, before anything is erased, if the studio cannot do without this member of staff yet. */
function leaveStaff(userId: string, now: Date): Promise<void> {
  const reference = collection('users').doc(userId);
  return db.runTransaction(async (transaction) => {
    const user = await read(reference, transaction);
    if (!user || user.role === 'member') return;
    await requireAnotherAdmin(transaction, user);
    await setTeaching(transaction, user, false, now);
    if (user.role === 'admin') transaction.update(reference, { role: 'member' });
  });
}

async function eraseRecords({ found, fate, except }: Held): Promise<void> {
  if (fate === 'kept') return;
  const goes = (record: QueryDocumentSnapshot): boolean =>
    !except || !isMatch(record.data(), except);
  const writer = db.bulkWriter();
  const writes = found
    .filter(goes)
    .map(({ ref }) => (fate === 'erased' ? writer.delete(ref) : writer.update(ref, fate)));
  await Promise.all([...writes, writer.close()]);
}

async function eraseAllButProfile(userId: string, call: Call): Promise<void> {
  await releaseSeats(userId, call);
  const held = await findPersonalRecords(userId);
  await Promise.all(held.filter(({ name }) => name !== 'users').map(eraseRecords));
  const invoices = await readAll(collection('documents').where('memberId', '==', userId));
  await keepOnly(
    `users/${userId}`,
    invoices.map(({ fileUrl }) => fileUrl),
  );
}

/** The profile goes after all else, so that a deletion that fails halfway can be asked for again. */
export async function deleteAccount(userId: string, call: Call): Promise<void> {
  await leaveStaff(userId, call.now);
  await eraseAllButProfile(userId, call);
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await collection('users').doc(userId).delete();
  // Their phone could still write until the profile went.
  await eraseAllButProfile(userId, call);
}
