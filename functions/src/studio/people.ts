import { searchTokensFor } from '@/domain/input/search-tokens';
import { sortNameFor } from '@/domain/input/sort-name';
import { Refusal } from '@/domain/refusal';
import { teaches } from '@/domain/studio/people';

import { requireAnotherAdmin } from '../account/last-admin';
import { findOrCreateAccount } from '../auth/accounts';
import { releaseSeats, setTeaching } from '../booking/people';
import { auth, db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, readOrRefuse } from '../core/store';

export const changeRole: Handler<'changeRole'> = async ({ userId, ...chosen }, call) => {
  const { role } = chosen;
  const reference = collection('users').doc(userId);
  await db.runTransaction(async (transaction) => {
    const user = await readOrRefuse(reference, transaction);
    if (role !== 'admin') await requireAnotherAdmin(transaction, user);
    if (teaches(chosen) && user.name === '') throw new Refusal('instructorNeedsName');
    await setTeaching(transaction, user, teaches(chosen), call.now);
    // Before the commit: a phone fetches a new token the moment it sees its profile's role change.
    await auth.setCustomUserClaims(userId, { role });
    transaction.update(reference, { role });
  });
  // Staff have no calendar of their own, so they could neither see nor cancel a seat.
  if (role !== 'member') await releaseSeats(userId, call);
};

async function changeSignInAddress(userId: string, email: string): Promise<void> {
  try {
    await auth.updateUser(userId, { email });
  } catch (error) {
    const taken = (error as { code?: string }).code === 'auth/email-already-exists';
    throw taken ? new Refusal('emailTaken') : error;
  }
}

export const updatePerson: Handler<'updatePerson'> = async (input, { caller }) => {
  const { userId, birthDate, ...contact } = input;
  const reference = collection('users').doc(userId);
  if ((await readOrRefuse(reference)).email !== contact.email) {
    await changeSignInAddress(userId, contact.email);
    // A mistyped address may belong to a stranger, who must not stay signed in.
    if (userId !== caller.id) await auth.revokeRefreshTokens(userId);
  }
  await reference.update({
    ...contact,
    birthDate: birthDate || null,
    searchTokens: searchTokensFor(contact),
    sortName: sortNameFor(contact),
  });
};

export const addPerson: Handler<'addPerson'> = async ({ role, ...contact }, call) => {
  const account = await findOrCreateAccount({ ...contact, role, language: call.caller.language });
  const userId = account.id;

  // Someone who signed in before the studio added them has an account with no name yet.
  const blank = account.name === '';
  if (!blank && (account.name !== contact.name || account.role !== role))
    throw new Refusal('emailTaken');
  if (role === 'instructor' || role !== account.role)
    await changeRole({ userId, role, alsoTeaches: false }, call);
  if (blank) await updatePerson({ ...contact, userId, birthDate: '' }, call);
  return { userId };
};
