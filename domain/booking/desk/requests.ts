import type { ErrorCode } from '../../error-codes';
import { Refusal } from '../../refusal';
import { studioDate } from '../../time/studio-time';
import type { BookingInput } from '../contracts';
import { lastRequestableDate } from '../openings';
import type { AppointmentRequest, ClassFacts, ClassSession } from '../records';
import { freeSlots, REQUEST_HORIZON_DAYS } from '../slots';
import { MOST_PENDING_REQUESTS, requestState } from '../states';
import type { Desk } from './desk';
import { pendingRequests, settleRequest, turnDown } from './line';
import {
  classesDuring,
  factsOf,
  isClosed,
  requireManager,
  requireOwner,
  teachingInstructor,
} from './lookups';
import { admit, takeSeat } from './seats';

type Target = BookingInput<'requestAppointment'>['target'];

function requireRequestable(desk: Desk, startsAt: Date): void {
  if (startsAt <= desk.now) throw new Refusal('timePassed');
  if (studioDate(startsAt) > lastRequestableDate(desk.now)) {
    throw new Refusal('tooFarAhead', { days: REQUEST_HORIZON_DAYS });
  }
}

async function openClass(desk: Desk, classId: string): Promise<ClassSession> {
  const session = await desk.require('classSessions', classId);
  if (session.status === 'cancelled') throw new Refusal('classCancelled');
  if (session.isPrivate) throw new Refusal('slotTaken');
  requireRequestable(desk, session.startsAt);
  return session;
}

async function openSlot(
  desk: Desk,
  { instructorId, startsAt }: Extract<Target, { startsAt: Date }>,
): Promise<ClassFacts & { startsAt: Date }> {
  requireRequestable(desk, startsAt);
  const instructor = await teachingInstructor(desk, instructorId);
  const date = studioDate(startsAt);
  if (await isClosed(desk, date)) throw new Refusal('studioClosed');

  const span = { startsAt, durationMin: instructor.privateMinutes };
  const slots = freeSlots({
    instructor,
    date,
    busy: await classesDuring(desk, instructorId, span),
    now: desk.now,
  });
  if (!slots.some((slot) => slot.getTime() === startsAt.getTime())) throw new Refusal('slotTaken');
  return {
    ...span,
    instructorId,
    instructorName: instructor.name,
    title: '',
    type: instructor.privateType,
    isPrivate: true,
  };
}

export async function requestAppointment(
  desk: Desk,
  { requestId, target, note }: BookingInput<'requestAppointment'>,
): Promise<void> {
  const sentBefore = await desk.get('appointmentRequests', requestId);
  if (sentBefore) return requireOwner(desk, sentBefore);

  const member = desk.caller;
  const classId = 'classId' in target ? target.classId : null;
  const wanted =
    'classId' in target ? await openClass(desk, target.classId) : await openSlot(desk, target);
  await admit(desk, member.id, wanted, classId);

  const waiting = await pendingRequests(
    desk,
    ['memberId', '==', member.id],
    ['preferredStart', '>', desk.now],
  );
  const isSame = (other: AppointmentRequest): boolean =>
    other.instructorId === wanted.instructorId &&
    other.preferredStart.getTime() === wanted.startsAt.getTime();
  if (waiting.some(isSame)) throw new Refusal('alreadyRequested');
  if (waiting.length >= MOST_PENDING_REQUESTS)
    throw new Refusal('tooManyRequests', { most: MOST_PENDING_REQUESTS });

  desk.put('appointmentRequests', {
    ...factsOf(wanted),
    id: requestId,
    memberId: member.id,
    memberName: member.name,
    classId,
    preferredStart: wanted.startsAt,
    note,
    status: 'pending',
    reason: null,
    bookingId: null,
    createdAt: desk.now,
    answeredAt: null,
  });
  if (classId) {
    const session = await desk.require('classSessions', classId);
    desk.put('classSessions', { ...session, line: [...session.line, requestId] });
  }
  desk.tell({ kind: 'requested', userId: wanted.instructorId, classId, about: wanted, member });
}

export async function withdrawRequest(
  desk: Desk,
  { requestId }: BookingInput<'withdrawRequest'>,
): Promise<void> {
  const request = await desk.require('appointmentRequests', requestId);
  requireOwner(desk, request);
  if (stillToDo(request, 'withdrawn')) await settleRequest(desk, request, { status: 'withdrawn' });
}

export async function declineRequest(
  desk: Desk,
  { requestId, reason }: BookingInput<'declineRequest'>,
): Promise<void> {
  const request = await desk.require('appointmentRequests', requestId);
  requireManager(desk, request);
  if (stillToDo(request, 'declined')) await turnDown(desk, request, reason);
}

/** The same answer twice is no error; a different answer to a settled request is. */
function stillToDo(request: AppointmentRequest, outcome: AppointmentRequest['status']): boolean {
  if (request.status !== 'pending' && request.status !== outcome)
    throw new Refusal('requestAnswered');
  return request.status === 'pending';
}

async function privateClassFor(
  desk: Desk,
  request: AppointmentRequest,
  id: string,
): Promise<ClassSession> {
  const session: ClassSession = {
    ...factsOf(request),
    id,
    startsAt: request.preferredStart,
    capacity: 1,
    seatsTaken: 0,
    line: [],
    seriesId: null,
    status: 'scheduled',
  };
  if ((await classesDuring(desk, request.instructorId, session)).length > 0)
    throw new Refusal('noSessionsOrSeats');
  return session;
}

const SHORTAGES: ErrorCode[] = ['classFull', 'noSessionsLeft', 'noPackageForDate'];

export async function approveRequest(
  desk: Desk,
  { requestId }: BookingInput<'approveRequest'>,
): Promise<void> {
  const request = await desk.require('appointmentRequests', requestId);
  requireManager(desk, request);
  if (!stillToDo(request, 'approved')) return;
  if (requestState(request, desk.now) === 'expired') throw new Refusal('requestExpired');

  // The member chose the request's id; the prefix keeps it from naming a class or booking that exists.
  const id = `request-${requestId}`;
  const session = request.classId
    ? await desk.require('classSessions', request.classId)
    : await privateClassFor(desk, request, id);
  const member = { id: request.memberId, name: request.memberName };
  await takeSeat(desk, session, member, { id }).catch((error: unknown) => {
    throw error instanceof Refusal && SHORTAGES.includes(error.code)
      ? new Refusal('noSessionsOrSeats')
      : error;
  });
  await settleRequest(desk, request, { status: 'approved', bookingId: id, classId: session.id });

  const news = { classId: session.id, about: session };
  desk.tell({ ...news, kind: 'approved', userId: member.id });
  if (session.isPrivate)
    desk.tell({ ...news, kind: 'scheduleChanged', userId: session.instructorId });
}
