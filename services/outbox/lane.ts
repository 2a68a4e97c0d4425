import omit from 'lodash/omit';
import union from 'lodash/union';

import type { OutboxItem, Write } from './write';

/** The unsent writes to one document, oldest first. It is stored whole, so it never half changes. */
export type Lane = readonly OutboxItem[];

export function laneKeyOf({ collection, id }: Write): string {
  return `${collection}/${id}`;
}

/**
 * The lane with one more write. Nothing older is left to contradict it, so an old write that is
 * sent late, after a Retry or a restart, cannot undo a newer one.
 */
export function joinLane(lane: Lane, item: OutboxItem): Lane {
  if (item.kind !== 'update') {
    return [{ ...item, pictures: union(...[...lane, item].map((write) => write.pictures)) }];
  }
  const [first] = lane;
  if (first?.kind === 'set')
    return joinLane(lane, { ...item, kind: 'set', fields: { ...first.fields, ...item.fields } });

  const older = lane.flatMap((earlier): Lane => {
    if (earlier.kind === 'delete') return [earlier];
    const fields = omit(earlier.fields, Object.keys(item.fields));
    return Object.keys(fields).length > 0 ? [{ ...earlier, fields }] : [];
  });
  return [...older, item];
}

export function leaveLane(lane: Lane, { sequence }: OutboxItem): Lane {
  return lane.filter((item) => item.sequence !== sequence);
}

export function withRefusal(
  lane: Lane,
  { sequence }: OutboxItem,
  refusal: OutboxItem['refusal'],
): Lane {
  return lane.map((item) => (item.sequence === sequence ? { ...item, refusal } : item));
}
