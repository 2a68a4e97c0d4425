import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { type Filter, IDS_PER_QUERY } from '../../filters';
import type { ClassSession } from '../records';
import { endOf, type TimeSpan } from '../slots';
import type { Desk } from './desk';
import { bookedNear } from './lookups';

// A series is worked through class by class. These spare it a round trip for each one.

export async function readAheadByClass(
  desk: Desk,
  books: ('bookings' | 'appointmentRequests')[],
  sessions: ClassSession[],
): Promise<void> {
  const classIds = sessions.map(({ id }) => id);
  await Promise.all(
    chunk(classIds, IDS_PER_QUERY).flatMap((ids) => {
      const searches = ids.map((id): Filter[] => [['classId', '==', id]]);
      return books.map((book) => desk.readAhead(book, [['classId', 'in', ids]], searches));
    }),
  );
}

export async function readAheadForMember(
  desk: Desk,
  memberId: string,
  spans: TimeSpan[],
): Promise<void> {
  const [first, last] = [minBy(spans, 'startsAt'), maxBy(spans, endOf)];
  if (!first || !last) return;
  const searches = spans.map((span) => bookedNear(memberId, span));
  await desk.readAhead('bookings', bookedNear(memberId, first, last), searches);
}
