import sortBy from 'lodash/sortBy';

import type { Booking } from '../booking/records';
import { HOUR_MS, MINUTE_MS } from '../time/calendar-date';

type Seat = Pick<Booking, 'status' | 'startsAt' | 'freeCancelUntil' | 'createdAt'>;

export interface Reminder<Booked extends Seat = Booking> {
  kind: 'classSoon' | 'freeCancelEnds';
  at: Date;
  /** The instant that it warns of. */
  deadline: Date;
  booking: Booked;
}

const NOTICE_MS = { classSoon: 2 * HOUR_MS, freeCancelEnds: HOUR_MS };
const SHORTEST_NOTICE_MS = 45 * MINUTE_MS;
/** Hours on the phone's clock, since that is the one its owner sleeps by. */
const NIGHT = { from: 22, until: 8 };
/** iOS keeps 64 scheduled notifications for an app. */
const MOST_REMINDERS = 60;

/** What would fall in the night waits for the morning, or, if that is too late, comes the evening before. */
function wakingTime(deadline: Date, noticeMs: number): Date {
  const wanted = new Date(deadline.getTime() - noticeMs);
  const hour = wanted.getHours();
  if (hour >= NIGHT.until && hour < NIGHT.from) return wanted;

  const [year, month] = [wanted.getFullYear(), wanted.getMonth()];
  const nightfallDay = wanted.getDate() - (hour < NIGHT.until ? 1 : 0);
  const morning = new Date(year, month, nightfallDay + 1, NIGHT.until);
  return deadline.getTime() - morning.getTime() >= SHORTEST_NOTICE_MS
    ? morning
    : new Date(year, month, nightfallDay, NIGHT.from - 1);
}

function remindersOf<Booked extends Seat>(booking: Booked): Reminder<Booked>[] {
  const before = (kind: Reminder['kind'], deadline: Date): Reminder<Booked> => ({
    kind,
    deadline,
    booking,
    at: wakingTime(deadline, NOTICE_MS[kind]),
  });
  const classSoon = before('classSoon', booking.startsAt);
  const freeCancelEnds = before('freeCancelEnds', booking.freeCancelUntil);
  // Neither a late booking's hour of grace nor a moved class's open deadline needs a warning.
  const worthTelling = freeCancelEnds.at > booking.createdAt && freeCancelEnds.at < classSoon.at;
  return worthTelling ? [freeCancelEnds, classSoon] : [classSoon];
}

/** The reminders still to come, soonest first. */
export function planReminders<Booked extends Seat>(
  bookings: readonly Booked[],
  now: Date,
): Reminder<Booked>[] {
  const coming = bookings
    .filter(({ status }) => status === 'booked')
    .flatMap(remindersOf)
    .filter(({ at }) => at > now);
  return sortBy(coming, 'at').slice(0, MOST_REMINDERS);
}
