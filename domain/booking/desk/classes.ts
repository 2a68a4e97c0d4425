import { Refusal } from '../../refusal';
import { addDays } from '../../time/calendar-date';
import { studioInstant } from '../../time/studio-time';
import type { BookingInput, PlannedDate } from '../contracts';
import type { ClassSession } from '../records';
import { endOf } from '../slots';
import { mayManage } from '../states';
import { cancelForStudio } from './bookings';
import { requireInstructorFree } from './clashes';
import type { Desk } from './desk';
import { pendingRequests, turnDown } from './line';
import {
  classesInScope,
  isClosed,
  requireManager,
  scheduledClasses,
  teachingInstructor,
} from './lookups';
import { readAheadByClass } from './read-ahead';

export async function createClass(
  desk: Desk,
  input: BookingInput<'createClass'>,
): Promise<PlannedDate[]> {
  const { classId, weeks, date: firstDate, time, ...details } = input;
  const dates = Array.from({ length: weeks }, (_, week) => addDays(firstDate, 7 * week));
  const plan = await Promise.all(
    dates.map(async (date): Promise<PlannedDate> => ({
      date,
      skipped: (await isClosed(desk, date)) ? 'studioClosed' : null,
    })),
  );
  if (await desk.get('classSessions', classId)) return plan;

  if (studioInstant(firstDate, time) <= desk.now) throw new Refusal('timePassed');
  const instructor = await teachingInstructor(desk, details.instructorId);
  const sessions = plan
    .filter(({ skipped }) => !skipped)
    .map(({ date }, index) =>
      desk.put('classSessions', {
        ...details,
        id: index === 0 ? classId : `${classId}-${date}`,
        instructorName: instructor.name,
        startsAt: studioInstant(date, time),
        isPrivate: false,
        seatsTaken: 0,
        line: [],
        seriesId: weeks > 1 ? classId : null,
        status: 'scheduled',
      }),
    );
  if (sessions.length === 0) throw new Refusal('studioClosed');

  await requireInstructorFree(desk, sessions);
  for (const session of sessions)
    desk.tell({ kind: 'scheduleChanged', userId: instructor.id, classId, about: session });
  return plan;
}

/** Cancels a class: every session goes back, and everyone in it or waiting for it is told. */
export async function callOff(desk: Desk, session: ClassSession, reason: string): Promise<void> {
  desk.put('classSessions', { ...session, status: 'cancelled' });
  for (const booking of await desk.find('bookings', ['classId', '==', session.id])) {
    await cancelForStudio(desk, booking, reason);
  }
  for (const requestId of session.line)
    await turnDown(desk, await desk.require('appointmentRequests', requestId), reason);
  desk.tell({
    kind: 'scheduleCancelled',
    userId: session.instructorId,
    classId: session.id,
    about: session,
    reason,
  });
}

async function callOffAll(desk: Desk, sessions: ClassSession[], reason: string): Promise<void> {
  await readAheadByClass(desk, ['bookings'], sessions);
  for (const session of sessions) await callOff(desk, session, reason);
}

export async function cancelClass(
  desk: Desk,
  { classId, scope, reason }: BookingInput<'cancelClass'>,
): Promise<void> {
  const first = await desk.require('classSessions', classId);
  requireManager(desk, first);
  // Only an admin may hand back the sessions of a class that is over.
  if (desk.caller.role !== 'admin' && endOf(first) <= desk.now) throw new Refusal('timePassed');
  const sessions = await classesInScope(desk, first, scope);
  const managed = sessions.filter((session) => mayManage(desk.caller, session));
  await callOffAll(desk, managed, reason);
}

export async function closeStudio(
  desk: Desk,
  { date, reason }: BookingInput<'closeStudio'>,
): Promise<void> {
  const until = studioInstant(addDays(date, 1));
  if (until <= desk.now) throw new Refusal('timePassed');
  const from = new Date(Math.max(studioInstant(date).getTime(), desk.now.getTime()));

  desk.put('closures', { id: date, date, reason });
  const sessions = await scheduledClasses(desk, ['startsAt', '>=', from], ['startsAt', '<', until]);
  await callOffAll(desk, sessions, reason);
  for (const request of await pendingRequests(
    desk,
    ['preferredStart', '>=', from],
    ['preferredStart', '<', until],
  )) {
    await turnDown(desk, request, reason);
  }
}

/** The day's cancelled classes stay cancelled: their members have been told, and refunded. */
export async function reopenStudio(
  desk: Desk,
  { date }: BookingInput<'reopenStudio'>,
): Promise<void> {
  desk.remove('closures', date);
}
