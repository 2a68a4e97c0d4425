import sortBy from 'lodash/sortBy';

import type { InboxNotification } from './records';
import { MINUTE_MS } from '../time/calendar-date';

/** What a device remembers of a message that it has dealt with. */
export type Sighting = Pick<InboxNotification, 'id' | 'createdAt'>;

const SIGHTINGS_KEPT = 100;
/** A message is stamped when its server call begins, so it can land after a later one. */
const LONGEST_CALL_MS = 5 * MINUTE_MS;

/**
 * Picks the unread messages that are new to a device, oldest first. A device with no memory has
 * just signed in, and leaves the backlog to the bell.
 */
export function sortOutArrivals<Message extends Sighting>(
  unread: readonly Message[],
  seen: readonly Sighting[] | undefined,
): { arrived: Message[]; seen: Sighting[] } {
  const known = seen ?? [];
  const floor = (known.at(-1)?.createdAt.getTime() ?? 0) - LONGEST_CALL_MS;
  const unseen = unread.filter(
    ({ id, createdAt }) => createdAt.getTime() > floor && !known.some((other) => other.id === id),
  );
  const sightings = unseen.map(({ id, createdAt }) => ({ id, createdAt }));
  return {
    arrived: seen ? sortBy(unseen, 'createdAt') : [],
    seen: sortBy([...known, ...sightings], 'createdAt').slice(-SIGHTINGS_KEPT),
  };
}
