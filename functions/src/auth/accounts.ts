import { searchTokensFor } from '@/domain/input/search-tokens';
import { sortNameFor } from '@/domain/input/sort-name';
import type { User } from '@/domain/user';

import { auth, db } from '../core/firebase';
import { collection, read } from '../core/store';

export type NewAccount = Pick<User, 'email' | 'language'> & Partial<User>;

export function newProfile(id: string, details: NewAccount): User {
  const { name = '', phone = '', email } = details;
  return {
    role: 'member',
    birthDate: null,
    registrationComplete: false,
    signedForms: { health: 0, agreement: 0 },
    pushOptIn: true,
    newsOptIn: true,
    createdAt: new Date(),
    ...details,
    id,
    name,
    phone,
    sortName: sortNameFor({ name, email }),
    searchTokens: searchTokensFor({ name, phone, email }),
  };
}

async function signInIdFor({ id, email }: NewAccount): Promise<string> {
  try {
    return (await auth.createUser({ uid: id, email })).uid;
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/email-already-exists') throw error;
    return (await auth.getUserByEmail(email)).uid;
  }
}

/** The account with this address. `details` apply only if it has to be made. */
export async function findOrCreateAccount(details: NewAccount): Promise<User> {
  const reference = collection('users').doc(await signInIdFor(details));
  const user = await db.runTransaction(async (transaction) => {
    const existing = await read(reference, transaction);
    if (existing) return existing;
    const profile = newProfile(reference.id, details);
    transaction.create(reference, profile);
    return profile;
  });
  // A claim put in the custom token itself would survive a later demotion.
  await auth.setCustomUserClaims(user.id, { role: user.role });
  return user;
}
