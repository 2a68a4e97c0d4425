import type { Language } from './localized';
import type { CalendarDate } from './time/calendar-date';

export const ROLES = ['member', 'instructor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  role: Role;
  name: string;
  email: string;
  /** In E.164 form, or empty. */
  phone: string;
  birthDate: CalendarDate | null;
  /** False until the current version of both forms is signed. */
  registrationComplete: boolean;
  /** The template version last signed; 0 for never. */
  signedForms: { health: number; agreement: number };
  /** Notifications about classes and requests. */
  pushOptIn: boolean;
  newsOptIn: boolean;
  language: Language;
  /** Prefixes of the name, e-mail and phone, for the staff's search. */
  searchTokens: string[];
  /** Orders names as the Turkish alphabet does. */
  sortName: string;
  createdAt: Date;
}

/** A role, with members who still have forms to sign set apart. */
export type Audience = Role | 'unregistered';

export const MEMBERS: readonly Audience[] = ['member'];
export const ALL_MEMBERS: readonly Audience[] = ['member', 'unregistered'];
export const STAFF: readonly Audience[] = ['instructor', 'admin'];
export const ADMINS: readonly Audience[] = ['admin'];
export const SIGNED_IN: readonly Audience[] = [...ALL_MEMBERS, ...STAFF];

/** Decides which screens a user may open and which actions the server takes from them. */
export function audienceOf(user: Pick<User, 'role' | 'registrationComplete'>): Audience {
  return user.role === 'member' && !user.registrationComplete ? 'unregistered' : user.role;
}
