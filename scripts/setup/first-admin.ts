import { emailSchema, personNameSchema } from '@/domain/input/schemas';
import type { User } from '@/domain/user';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import { changeRole, updatePerson } from '@/functions/src/studio/people';

import { loadFormTemplates } from './load-form-templates';

/** Safe to run twice. Someone who has already signed in keeps their account and becomes an admin. */
export async function setUpFirstAdmin(
  typed: Pick<User, 'email' | 'name' | 'language'>,
  now: Date,
): Promise<void> {
  const contact = {
    email: emailSchema.parse(typed.email),
    name: personNameSchema.parse(typed.name),
  };
  await loadFormTemplates(now);

  const account = await findOrCreateAccount({
    ...contact,
    language: typed.language,
    role: 'admin',
  });
  const { id: userId, role, phone } = account;
  const call = { caller: account, now };
  if (account.name === '') await updatePerson({ ...contact, userId, phone, birthDate: '' }, call);
  if (role !== 'admin')
    await changeRole({ userId, role: 'admin', alsoTeaches: role === 'instructor' }, call);
}
