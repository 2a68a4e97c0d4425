import chunk from 'lodash/chunk';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { EXPIRY_WARNING_DAYS, FEW_SESSIONS } from '@/domain/booking/sessions';
import { IDS_PER_QUERY } from '@/domain/filters';
import { displayName } from '@/domain/studio/people';
import { renewalsDue } from '@/domain/studio/renewals';
import { addDays } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';

import type { Handler } from '../core/handlers';
import { collection, read, readAll } from '../core/store';

const MOST_CANDIDATES = 100;

export const listRenewals: Handler<'listRenewals'> = async (_input, { now }) => {
  const today = studioDate(now);
  const active = collection('packages').where('endDate', '>=', today).orderBy('endDate');
  const candidates = await Promise.all(
    [
      active.where('endDate', '<=', addDays(today, EXPIRY_WARNING_DAYS)),
      active.where('remainingSessions', 'in', range(FEW_SESSIONS + 1)),
    ].map((query) => readAll(query.limit(MOST_CANDIDATES))),
  );

  const memberIds = uniq(candidates.flat().map(({ memberId }) => memberId));
  const theirPackages = await Promise.all(
    chunk(memberIds, IDS_PER_QUERY).map((ids) => readAll(active.where('memberId', 'in', ids))),
  );
  const named = await Promise.all(
    renewalsDue(theirPackages.flat(), today).map(async (renewal) => {
      const member = await read(collection('users').doc(renewal.memberId));
      return member?.role === 'member' ? [{ ...renewal, memberName: displayName(member) }] : [];
    }),
  );
  return {
    renewals: named.flat(),
    complete: candidates.every((found) => found.length < MOST_CANDIDATES),
  };
};
