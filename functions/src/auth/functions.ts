import type { CallableRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { signInContracts } from '@/domain/auth/contracts';
import { Refusal } from '@/domain/refusal';

import { findOrCreateAccount } from './accounts';
import { codeMail } from './code-mail';
import { issueCode, redeemCode } from './codes';
import { refundAddressQuota, resetAddressQuota, spendQuota } from './quotas';
import { callable, parseInput } from '../core/callable';
import { auth } from '../core/firebase';
import { SIGNING_KEY, SMTP_URL } from '../core/settings';
import { smtpMailService } from '../mail/smtp-mail-service';

/** Google's front end appends the address it saw; anything before that is the caller's own word. */
function callerAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
}

/** Never looks the address up, so neither the reply nor its timing tells who is a member. */
export const requestSignInCode = callable({ secrets: [SIGNING_KEY, SMTP_URL] }, async (request) => {
  const { email, language } = parseInput(signInContracts.requestSignInCode.input, request.data);
  const now = new Date();
  await spendQuota('caller', callerAddress(request), now);
  await spendQuota('address', email, now);

  const { subject, body } = codeMail(await issueCode(email, now), language);
  try {
    await smtpMailService.send(email, subject, body);
  } catch (error) {
    logError('The sign-in code could not be mailed.', error);
    await refundAddressQuota(email);
    throw new Refusal('mailFailed');
  }
});

export const verifySignInCode = callable({ secrets: [SIGNING_KEY] }, async (request) => {
  const { email, code, language } = parseInput(
    signInContracts.verifySignInCode.input,
    request.data,
  );
  await redeemCode(email, code, new Date());
  const [user] = await Promise.all([
    findOrCreateAccount({ email, language }),
    resetAddressQuota(email),
  ]);
  return { token: await auth.createCustomToken(user.id) };
});
