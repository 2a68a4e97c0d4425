import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { AppointmentRequest, Booking, ClassSession, Instructor } from './records';
import { freeSlots, overlaps, REQUEST_HORIZON_DAYS } from './slots';
import { holdsSeat } from './states';
import { addDays, type CalendarDate } from '../time/calendar-date';
import { studioDate } from '../time/studio-time';

/** A time that a member can ask for: a seat in a class, or else a private session. */
export interface Opening {
  startsAt: Date;
  session?: ClassSession;
}

export interface Diary {
  instructor: Instructor;
  /** The instructor's scheduled classes. */
  classes: readonly ClassSession[];
  /** The member's own bookings and pending requests. */
  bookings: readonly Booking[];
  requests: readonly AppointmentRequest[];
  closedDates: readonly CalendarDate[];
  now: Date;
}

export function lastRequestableDate(now: Date): CalendarDate {
  return addDays(studioDate(now), REQUEST_HORIZON_DAYS);
}

export function openingsOn(
  date: CalendarDate,
  { instructor, classes, bookings, requests, closedDates, now }: Diary,
): Opening[] {
  if (closedDates.includes(date) || date > lastRequestableDate(now)) return [];
  const booked = bookings.filter(holdsSeat);
  const asked = requests
    .filter(({ instructorId }) => instructorId === instructor.id)
    .map(({ preferredStart }) => preferredStart.getTime());

  const seats = classes
    .filter(
      (session) =>
        !session.isPrivate && session.startsAt > now && studioDate(session.startsAt) === date,
    )
    .filter((session) => !booked.some((booking) => overlaps(booking, session)))
    .map((session) => ({ startsAt: session.startsAt, session }));
  const slots = freeSlots({ instructor, date, busy: [...classes, ...booked], now }).map(
    (startsAt) => ({ startsAt }),
  );
  return sortBy([...slots, ...seats], 'startsAt').filter(
    ({ startsAt }) => !asked.includes(startsAt.getTime()),
  );
}

/** Whom the member has booked most of late (`recent` is newest first), or else anyone with hours. */
export function usualInstructor(
  instructors: readonly Instructor[],
  recent: readonly Booking[],
): Instructor | undefined {
  const visits = countBy(recent, 'instructorId');
  const known = recent.flatMap(
    ({ instructorId }) => instructors.find(({ id }) => id === instructorId) ?? [],
  );
  return (
    maxBy(known, ({ id }) => visits[id]) ??
    instructors.find(({ workingHours }) => workingHours.length > 0) ??
    instructors[0]
  );
}
