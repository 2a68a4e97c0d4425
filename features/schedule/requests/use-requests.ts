import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import type { AppointmentRequest } from '@/domain/booking/records';
import { requestState } from '@/domain/booking/states';
import type { Filter } from '@/domain/filters';
import { studioInstant } from '@/domain/time/studio-time';
import { useNow, useStudioToday } from '@/services/clock';
import { type Pages, usePages } from '@/services/live/use-pages';
import { useServerAnswer } from '@/services/live/use-server-answer';
import { useProfile } from '@/services/session/profile';

const PAGE_SIZE = 25;
const MOST_COUNTS_AT_ONCE = 100;

/** The rules let an instructor search only among their own; an admin sees everyone's. */
export function useOwnClassesOnly(): Filter<'instructorId'>[] {
  const { id, role } = useProfile();
  return role === 'admin' ? [] : [['instructorId', '==', id]];
}

export function useWaitingRequests(): Pages<AppointmentRequest> {
  const now = useNow();
  const pages = usePages('appointmentRequests', {
    where: [
      ...useOwnClassesOnly(),
      ['status', '==', 'pending'],
      ['preferredStart', '>=', studioInstant(useStudioToday())],
    ],
    orderBy: ['preferredStart', 'asc'],
    limit: PAGE_SIZE,
  });
  // Requests for one class keep the order of its line.
  const data =
    pages.data &&
    sortBy(pages.data, ['preferredStart', 'createdAt']).filter(
      ({ preferredStart }) => preferredStart > now,
    );
  return { ...pages, data };
}

export function useAnsweredRequests(): Pages<AppointmentRequest> {
  const now = useNow();
  const pages = usePages('appointmentRequests', {
    where: useOwnClassesOnly(),
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  return {
    ...pages,
    data: pages.data?.filter((request) => requestState(request, now) !== 'pending'),
  };
}

/** By member id. It asks again when the records change, since a booking changes the count. */
export function useSessionsLeftOf(
  records: readonly { id: string; memberId: string }[] = [],
): Record<string, number> {
  const memberIds = [...new Set(records.map(({ memberId }) => memberId))]
    .slice(0, MOST_COUNTS_AT_ONCE)
    .sort();
  const version = JSON.stringify(records);
  const answer = useServerAnswer(
    'getSessionsLeft',
    memberIds.length > 0 ? { memberIds } : null,
    version,
  ).data;
  const [lastAnswer, setLastAnswer] = useState(answer);
  if (answer && answer !== lastAnswer) setLastAnswer(answer);
  return lastAnswer ?? {};
}
