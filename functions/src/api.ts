import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import type { Contract } from '@/domain/contract';
import { type ActionName, contracts } from '@/domain/contracts';
import { Refusal } from '@/domain/refusal';
import { type Audience, audienceOf, type User } from '@/domain/user';

import { accountHandlers } from './account/handlers';
import { bookingHandlers } from './booking/handlers';
import { callable, parseInput } from './core/callable';
import type { Call, Handlers } from './core/handlers';
import { SIGNING_KEY } from './core/settings';
import { collection, read } from './core/store';
import { mediaHandlers } from './media/handlers';
import { newsHandlers } from './news/handlers';
import { programsHandlers } from './programs/handlers';
import { recipesHandlers } from './recipes/handlers';
import { studioHandlers } from './studio/handlers';

const handlers: Handlers<typeof contracts> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...mediaHandlers,
  ...newsHandlers,
  ...programsHandlers,
  ...recipesHandlers,
  ...studioHandlers,
};

const envelope = z.object({
  action: z.enum(Object.keys(contracts) as ActionName[]),
  input: z.unknown(),
});

/** The stored profile decides, not the token: a token outlives a demotion by up to an hour. */
async function authorize(
  request: CallableRequest<unknown>,
  access: readonly Audience[],
): Promise<User> {
  const caller = request.auth && (await read(collection('users').doc(request.auth.uid)));
  if (!caller) throw new Refusal('signedOut');
  if (access.includes(audienceOf(caller))) return caller;
  throw new Refusal(access.includes(caller.role) ? 'formsUnsigned' : 'forbidden');
}

/** One function serves every action, so a small studio's rare ones find a warm instance too. */
export const api = callable(
  { secrets: [SIGNING_KEY], memory: '1GiB', timeoutSeconds: 300 },
  async (request) => {
    const { action, input } = parseInput(envelope, request.data);
    const { access, input: schema }: Contract = contracts[action];
    const caller = access === 'public' ? undefined : await authorize(request, access);
    const handle = handlers[action] as (input: unknown, call: Partial<Call>) => Promise<unknown>;
    return handle(parseInput(schema, input), { caller, now: new Date() });
  },
);
