import type { AppointmentRequest } from './records';

export type RequestState = AppointmentRequest['status'] | 'expired';

/** A pending request whose time has passed is expired; storage never says so. */
export function requestState(
  request: Pick<AppointmentRequest, 'status' | 'preferredStart'>,
  now: Date,
): RequestState {
  return request.status === 'pending' && request.preferredStart <= now ? 'expired' : request.status;
}
