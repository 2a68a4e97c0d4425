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
import { classesInScope, factsOf, isClosed, scheduledClasses, teachingInstructor } from './lookups';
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

async function changeClasses(
  desk: Desk,
  sessions: ClassSession[],
  change: (session: ClassSession) => ClassSession,
): Promise<void> {
  const changed: ClassSession[] = [];
  const retimedSeats: Booking[] = [];

  await readAheadByClass(desk, ['bookings', 'appointmentRequests'], sessions);
  for (const before of sessions) {
    const after = change(before);
    const moved = after.startsAt.getTime() !== before.startsAt.getTime();
    if (after.capacity < after.seatsTaken) {
      throw new Refusal('capacityBelowSeats', { taken: after.seatsTaken, when: whenOf(before) });
    }
    if (moved && before.startsAt <= desk.now) throw new Refusal('classStarted');
    if (moved && after.startsAt <= desk.now) throw new Refusal('timePassed');
    if (moved && (await isClosed(desk, studioDate(after.startsAt)))) {
      if (before === sessions[0]) throw new Refusal('studioClosed');
      await callOff(
        desk,
        before,
        (await desk.require('closures', studioDate(after.startsAt))).reason,
      );
      continue;
    }

    changed.push(desk.put('classSessions', after));
    if (!moved && isEqual(factsOf(before), factsOf(after))) continue;
    const seats = await passOn(desk, after, moved);
    if (moved || after.durationMin > before.durationMin) retimedSeats.push(...seats);
    desk.tell({
      kind: 'scheduleChanged',
      userId: after.instructorId,
      classId: after.id,
      about: after,
    });
    if (after.instructorId !== before.instructorId) {
      desk.tell({
        kind: 'scheduleCancelled',
        userId: before.instructorId,
        classId: before.id,
        about: before,
      });
    }
  }

  // Checked last: a series that moves by a week overlaps itself until all of it has moved.
  await requireInstructorFree(desk, changed);
  await requireMembersFree(desk, retimedSeats);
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

  await changeClasses(desk, await classesInScope(desk, first, scope), (session) => ({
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
  await changeClasses(desk, coming, (session) => ({ ...session, instructorId, instructorName }));
}
