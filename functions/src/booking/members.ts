import { sessionsLeft } from '@/domain/booking/sessions';
import { searchWords } from '@/domain/input/search-tokens';
import { foldText, matcherFor } from '@/domain/input/text';
import { Refusal } from '@/domain/refusal';
import { studioDate } from '@/domain/time/studio-time';
import type { User } from '@/domain/user';

import type { Handler } from '../core/handlers';
import { collection, readAll, readOrRefuse } from '../core/store';

const SEARCH = { read: 40, shown: 10 };

export async function readMember(memberId: string): Promise<User> {
  const user = await readOrRefuse(collection('users').doc(memberId));
  if (user.role !== 'member') throw new Refusal('notFound');
  return user;
}

async function teaches(instructorId: string, memberId: string): Promise<boolean> {
  for (const book of ['appointmentRequests', 'bookings'] as const) {
    const shared = collection(book)
      .where('instructorId', '==', instructorId)
      .where('memberId', '==', memberId);
    if (!(await shared.limit(1).get()).empty) return true;
  }
  return false;
}

/** Rules cannot hide a package's price, so an instructor gets the bare count from here. */
export const getSessionsLeft: Handler<'getSessionsLeft'> = async (
  { memberIds },
  { caller, now },
) => {
  const today = studioDate(now);
  const counts = await Promise.all(
    memberIds.map(async (memberId): Promise<[string, number][]> => {
      if (caller.role !== 'admin' && !(await teaches(caller.id, memberId))) return [];
      const packages = await readAll(
        collection('packages').where('memberId', '==', memberId).where('endDate', '>=', today),
      );
      return [[memberId, sessionsLeft(packages, today)]];
    }),
  );
  return Object.fromEntries(counts.flat());
};

/** By name alone: an instructor cannot learn whose a phone number or an address is. */
export const findMembers: Handler<'findMembers'> = async ({ query }) => {
  const [word = ''] = searchWords(query);
  const found = await readAll(
    collection('users')
      .where('role', '==', 'member')
      .where('searchTokens', 'array-contains', word)
      .limit(SEARCH.read),
  );
  const matches = matcherFor(query);
  return found
    .filter(({ name }) => matches(foldText(name)))
    .slice(0, SEARCH.shown)
    .map(({ id, name }) => ({ id, name }));
};
