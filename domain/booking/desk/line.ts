import type { Filter } from '../../filters';
import type { AppointmentRequest } from '../records';
import type { Desk } from './desk';

type Outcome = Pick<AppointmentRequest, 'status'> & Partial<AppointmentRequest>;

export function pendingRequests(
  desk: Desk,
  ...filters: Filter<keyof AppointmentRequest>[]
): Promise<AppointmentRequest[]> {
  return desk.find('appointmentRequests', ['status', '==', 'pending'], ...filters);
}

/** Ends a pending request, and takes it out of its class's line. */
export async function settleRequest(
  desk: Desk,
  request: AppointmentRequest,
  outcome: Outcome,
): Promise<void> {
  desk.put('appointmentRequests', { ...request, ...outcome, answeredAt: desk.now });
  if (!request.classId) return;
  const session = await desk.require('classSessions', request.classId);
  desk.put('classSessions', { ...session, line: session.line.filter((id) => id !== request.id) });
}

export async function turnDown(
  desk: Desk,
  request: AppointmentRequest,
  reason: string,
): Promise<void> {
  await settleRequest(desk, request, { status: 'declined', reason: reason || null });
  const about = { ...request, startsAt: request.preferredStart };
  desk.tell({
    kind: 'declined',
    userId: request.memberId,
    classId: request.classId,
    about,
    reason,
  });
}
