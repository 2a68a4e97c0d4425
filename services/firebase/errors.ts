import type { ErrorCode } from '@/domain/error-codes';
import { Refusal, type RefusalValues } from '@/domain/refusal';

interface FirebaseFailure {
  code?: unknown;
  details?: { code?: ErrorCode; values?: RefusalValues };
}

// A callable reports a cut connection as `internal`, the same as a crash.
const CODES: Record<string, ErrorCode> = {
  internal: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
  unauthenticated: 'signedOut',
  'permission-denied': 'forbidden',
  'invalid-argument': 'invalidInput',
};

/** Any failure, as something that can be put into words for the user. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code, details } = (error ?? {}) as FirebaseFailure;
  if (details?.code) return new Refusal(details.code, details.values);
  const known = CODES[String(code).replace(/^\w+\//, '')];
  if (!known) console.error(error);
  return new Refusal(known ?? 'unexpected');
}
