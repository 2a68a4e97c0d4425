import { createContext, use } from 'react';

import type { User } from '@/domain/user';

export const ProfileContext = createContext<User | null>(null);

/** The signed-in user, live. */
export function useProfile(): User {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile needs a signed-in user.');
  return profile;
}
