import { z } from 'zod';

import {
  calendarDateSchema,
  emailSchema,
  optionalPhoneSchema,
  personNameSchema,
} from '../input/schemas';
import { type Role, ROLES, type User } from '../user';

const contactSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  phone: optionalPhoneSchema,
});

export const newPersonSchema = contactSchema.extend({ role: z.enum(ROLES) });

export const personDetailsSchema = contactSchema.extend({
  birthDate: calendarDateSchema.or(z.literal('')),
});

export const roleSchema = z.object({ role: z.enum(ROLES), alsoTeaches: z.boolean() });

/** Only for an admin is teaching a choice. */
export function teaches({ role, alsoTeaches }: { role: Role; alsoTeaches: boolean }): boolean {
  return role === 'admin' ? alsoTeaches : role === 'instructor';
}

/** Someone who has signed in but not registered has no name yet. */
export function displayName({ name, email }: Pick<User, 'name' | 'email'>): string {
  return name || email;
}
