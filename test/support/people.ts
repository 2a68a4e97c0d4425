import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import { writeAll } from '@/functions/src/core/store';

export const uniqueId = (kind = 'id') => `${kind}-${randomUUID().slice(0, 8)}`;

/** A studio date, counted from today. */
export const day = (offset) => addDays(studioDate(new Date()), offset);

/** A new account, so that no test sees what another did. A member has signed the forms. */
export function addUser(role = 'member', details = {}) {
  const id = uniqueId(role);
  return findOrCreateAccount({
    id,
    role,
    email: `${id}@example.com`,
    name: 'Ada Yalçın',
    language: 'en',
    registrationComplete: true,
    signedForms: { health: 1, agreement: 1 },
    ...details,
  });
}

export async function addPackage(member, details = {}) {
  const sold = {
    id: uniqueId('package'),
    memberId: member.id,
    name: 'Reformer 10',
    totalSessions: 10,
    usedSessions: 0,
    startDate: day(-30),
    endDate: day(120),
    price: 900_000,
    currency: 'TRY',
    createdAt: new Date(),
    ...details,
  };
  await writeAll('packages', [
    { ...sold, remainingSessions: sold.totalSessions - sold.usedSessions },
  ]);
  return sold;
}
