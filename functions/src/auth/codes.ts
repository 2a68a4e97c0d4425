import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, CODE_TRIES } from '@/domain/auth/code';
import type { SignInError } from '@/domain/auth/errors';
import { Refusal } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time/calendar-date';

import { db } from '../core/firebase';
import { sameSignature, sign } from '../core/signing';
import { collection, read } from '../core/store';

/** Makes a code for the address, in place of any earlier one. */
export async function issueCode(email: string, now: Date): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const id = sign('address', email);
  await collection('signInCodes')
    .doc(id)
    .set({
      id,
      codeHash: sign('code', email, code),
      wrongTries: 0,
      expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  return code;
}

export async function redeemCode(email: string, code: string, now: Date): Promise<void> {
  const reference = collection('signInCodes').doc(sign('address', email));
  // The verdict is returned, not thrown: a throw would roll the count of tries back.
  const verdict = await db.runTransaction(async (transaction): Promise<SignInError | null> => {
    const stored = await read(reference, transaction);
    if (!stored || stored.expiresAt <= now) return 'codeExpired';
    if (stored.wrongTries >= CODE_TRIES) return 'tooManyTries';
    if (!sameSignature(stored.codeHash, sign('code', email, code))) {
      transaction.update(reference, { wrongTries: stored.wrongTries + 1 });
      return 'codeWrong';
    }
    transaction.delete(reference);
    return null;
  });
  if (verdict) throw new Refusal(verdict);
}
