import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import type { z } from 'zod';

import type { ErrorCode } from '@/domain/error-codes';
import { problemOf, Refusal } from '@/domain/refusal';
import { FUNCTIONS_REGION } from '@/domain/region';

import { required, type SIGNING_KEY } from './settings';

const STATUS: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  formsUnsigned: 'permission-denied',
  invalidInput: 'invalid-argument',
};

/** A callable function whose refusals reach the app as error codes. */
export function callable<Output>(
  { secrets, ...options }: Omit<CallableOptions, 'secrets'> & { secrets: (typeof SIGNING_KEY)[] },
  handle: (request: CallableRequest<unknown>) => Promise<Output>,
): CallableFunction<unknown, Promise<Output>> {
  return onCall<unknown, Promise<Output>>(
    { region: FUNCTIONS_REGION, secrets, ...options },
    async (request) => {
      secrets.forEach(required);
      try {
        return await handle(request);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { code, values } = error;
        throw new HttpsError(STATUS[code] ?? 'failed-precondition', code, { code, values });
      }
    },
  );
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new Refusal(parsed.error.issues.map(problemOf).find(Boolean) ?? 'invalidInput');
}
