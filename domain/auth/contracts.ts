import { z } from 'zod';

import { command, returning } from '../contract';
import { extractCode } from './code';
import { emailSchema, languageSchema } from '../input/schemas';

const address = { email: emailSchema, language: languageSchema };

/** Each of these is a Cloud Function of its own. */
export const signInContracts = {
  requestSignInCode: command('public', z.object(address)),
  verifySignInCode: returning<{ token: string }>()(
    'public',
    z.object({ ...address, code: z.string().max(200).overwrite(extractCode) }),
  ),
};

export type SignInContracts = typeof signInContracts;
