import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut as signOutOfFirebase,
} from 'firebase/auth';
import { create } from 'zustand';

import type { Role } from '@/domain/user';

import { auth } from '../firebase/app';
import { cacheKey, keysUnder, loadValue, removeValues, saveValue, storageKey } from '../storage';

const KEY = storageKey('account');

export const useSession = create<{ accountId: string | null }>(() => ({ accountId: null }));

const signOutTasks = new Set<() => unknown>();

/** For whatever a feature leaves on the device that the next person must not find. */
export function onSignOut(task: () => unknown): void {
  signOutTasks.add(task);
}

/** Firebase asks the network before it names the user; our own note lets Home open at once. */
export async function restoreSession(): Promise<void> {
  useSession.setState({ accountId: (await loadValue<string | null>(KEY)) ?? null });
}

export function watchSession(): () => void {
  return onAuthStateChanged(auth, async (user) => {
    const previous = useSession.getState().accountId;
    const accountId = user?.uid ?? null;
    if (accountId === previous) return;
    useSession.setState({ accountId });
    await saveValue(KEY, accountId);
    if (!previous) return;
    await Promise.allSettled([...signOutTasks].map(async (task) => task()));
    await removeValues(await keysUnder(cacheKey(previous)));
  });
}

export async function signIn(token: string): Promise<void> {
  await signInWithCustomToken(auth, token);
}

export function signOut(): Promise<void> {
  return signOutOfFirebase(auth);
}

/** The rules want the role in the token too. Says whether a new token was needed. */
export async function refreshRoleClaim(role: Role): Promise<boolean> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user || (await user.getIdTokenResult()).claims.role === role) return false;
  await user.getIdToken(true);
  return true;
}
