import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import { Refusal } from '../../refusal';
import { addDays, daysBetween } from '../../time/calendar-date';
import { studioDate, studioInstant, studioTime } from '../../time/studio-time';
import type { BookingInput } from '../contracts';
import type { Booking, ClassSession } from '../records';
import { requireInstructorFree, requireMembersFree, whenOf } from './clashes';
import { callOff } from './classes';
import type { Desk } from './desk';
import { holdsSeat } from '../states';
import { classesInScope, factsOf, scheduledClasses, teachingInstructor } from './lookups';
import { readAheadByClass } from './read-ahead';

/** Carries a class's change to its bookings and requests, and gives back the seats that it holds. */
async function passOn(desk: Desk, after: ClassSession, moved: boolean): Promise<Booking[]> {
  const { id: classId, startsAt } = after;
  for (const request of await desk.find('appointmentRequests', ['classId', '==', classId])) {
    desk.put('appointmentRequests', { ...request, ...factsOf(after), preferredStart: startsAt });
  }
  const bookings = (await desk.find('bookings', ['classId', '==', classId])).map((booking) =>
    desk.put('bookings', {
      ...booking,
      ...factsOf(after),
      startsAt,
      // The member did not choose the new time, so they may cancel free until it starts.
      ...(moved && holdsSeat(booking) && { freeCancelUntil: startsAt, status: 'booked' }),
    }),
  );
  const seats = bookings.filter(holdsSeat);
  for (const { packageId } of moved ? seats : []) {
    const paid = await desk.require('packages', packageId);
    if (paid.endDate < studioDate(startsAt))
      desk.put('packages', { ...paid, endDate: studioDate(startsAt) });
  }
  for (const { memberId } of startsAt > desk.now ? seats : []) {
    desk.tell({ kind: moved ? 'moved' : 'changed', userId: memberId, classId, about: after });
  }
  return seats;
}

interface ClassUpdate {
  before: ClassSession;
  after: ClassSession;
}

function isRescheduled({ before, after }: ClassUpdate): boolean {
  return after.startsAt.getTime() !== before.startsAt.getTime();
}

/** False for a capacity-only update: bookings and requests store no copy of `capacity`. */
function affectsBookings(update: ClassUpdate): boolean {
  return isRescheduled(update) || !isEqual(factsOf(update.before), factsOf(update.after));
}

function validateClassUpdate(update: ClassUpdate, now: Date): void {
  const { before, after } = update;
  if (after.capacity < after.seatsTaken)
    throw new Refusal('capacityBelowSeats', { taken: after.seatsTaken, when: whenOf(before) });
  if (!isRescheduled(update)) return;
  if (before.startsAt <= now) throw new Refusal('classStarted');
  if (after.startsAt <= now) throw new Refusal('timePassed');
}

function notifyInstructors(desk: Desk, { before, after }: ClassUpdate): void {
  const classId = after.id;
  desk.tell({ kind: 'scheduleChanged', userId: after.instructorId, classId, about: after });
  if (after.instructorId !== before.instructorId)
    desk.tell({ kind: 'scheduleCancelled', userId: before.instructorId, classId, about: before });
}

async function applyClassUpdates(
  desk: Desk,
  sessions: ClassSession[],
  updateSession: (session: ClassSession) => ClassSession,
): Promise<void> {
  const updates = sessions.map((before) => ({ before, after: updateSession(before) }));
  const sessionsToPrefetch = updates.filter(affectsBookings).map(({ before }) => before);
  await readAheadByClass(desk, ['bookings', 'appointmentRequests'], sessionsToPrefetch);

  const sessionsToCheck: ClassSession[] = [];
  const bookingsToCheck: Booking[] = [];
  for (const [index, update] of updates.entries()) {
    const { before, after } = update;
    validateClassUpdate(update, desk.now);

    const rescheduled = isRescheduled(update);
    const closure = rescheduled && (await desk.get('closures', studioDate(after.startsAt)));
    if (closure) {
      if (index === 0) throw new Refusal('studioClosed');
      await callOff(desk, before, closure.reason);
      continue;
    }

    desk.put('classSessions', after);
    if (!affectsBookings(update)) continue;
    const activeBookings = await passOn(desk, after, rescheduled);
    notifyInstructors(desk, update);
    sessionsToCheck.push(after);
    if (rescheduled || after.durationMin > before.durationMin)
      bookingsToCheck.push(...activeBookings);
  }

  // Conflicts are checked last: a series shifted by a week overlaps itself until fully updated.
  await requireInstructorFree(desk, sessionsToCheck);
  await requireMembersFree(desk, bookingsToCheck);
}

export async function updateClass(
  desk: Desk,
  { classId, scope, date, time, ...details }: BookingInput<'updateClass'>,
): Promise<void> {
  const first = await desk.require('classSessions', classId);
  if (first.status === 'cancelled') throw new Refusal('classCancelled');

  // Only what was edited reaches the following weeks, so that one week's substitute stays.
  const wanted = first.isPrivate ? { ...details, title: '', capacity: 1 } : details;
  const edits: Partial<ClassSession> = pickBy(
    wanted,
    (value, field) => value !== first[field as keyof typeof details],
  );
  if (edits.instructorId)
    edits.instructorName = (await teachingInstructor(desk, edits.instructorId)).name;
  const daysLater = daysBetween(studioDate(first.startsAt), date);
  const newTime = time === studioTime(first.startsAt) ? undefined : time;

  await applyClassUpdates(desk, await classesInScope(desk, first, scope), (session) => ({
    ...session,
    ...edits,
    startsAt: studioInstant(
      addDays(studioDate(session.startsAt), daysLater),
      newTime ?? studioTime(session.startsAt),
    ),
  }));
}

export function comingClassesOf(desk: Desk, instructorId: string): Promise<ClassSession[]> {
  return scheduledClasses(desk, ['instructorId', '==', instructorId], ['startsAt', '>', desk.now]);
}

export async function handOverClasses(
  desk: Desk,
  input: BookingInput<'handOverClasses'>,
): Promise<void> {
  const { id: instructorId, name: instructorName } = await teachingInstructor(
    desk,
    input.toInstructorId,
  );
  const coming = await comingClassesOf(desk, input.fromInstructorId);
  await applyClassUpdates(desk, coming, (session) => ({
    ...session,
    instructorId,
    instructorName,
  }));
}
