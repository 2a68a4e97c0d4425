import countBy from 'lodash/countBy';

import { FAILING_DOMAIN } from '@/dev/mailbox/mailbox';
import { issueCode } from '@/functions/src/auth/codes';
import { CODES_PER_WINDOW, spendQuota } from '@/functions/src/auth/quotas';
import { auth } from '@/functions/src/core/firebase';
import { sign } from '@/functions/src/core/signing';
import { collection, read } from '@/functions/src/core/store';

import { callFunction, mailTo } from '../support/emulators';
import { addUser, uniqueId } from '../support/people';

const newAddress = () => `${uniqueId('info')}@example.com`;
const request = (email, language = 'en') => callFunction('requestSignInCode', { email, language });
const verify = (email, code) => callFunction('verifySignInCode', { email, code, language: 'tr' });
const otherThan = (code, offset = 1) => String((Number(code) + offset) % 1e6).padStart(6, '0');
const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

async function codeFor(email) {
  await request(email);
  return (await mailTo(email))[0].code;
}

test('a mailed code signs a new member in, once', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const { uid, claims } = claimsOf((await verify(email, code)).token);

  expect(claims).toBeUndefined();
  expect((await auth.getUser(uid)).customClaims).toEqual({ role: 'member' });
  expect(await read(collection('users').doc(uid))).toMatchObject({
    email,
    language: 'tr',
    registrationComplete: false,
  });
  await expect(verify(email, code)).rejects.toThrow('codeExpired');
});

test('an address typed in capitals on a Turkish phone reaches the same account', async () => {
  const user = await addUser('instructor', { email: newAddress() });
  const typed = ` ${user.email.toLocaleUpperCase('tr')} `;
  await request(typed, 'tr');
  const [mail] = await mailTo(user.email);

  expect(mail.subject).toContain('giriş kodunuz');
  expect(
    claimsOf((await verify(typed, `${mail.code.slice(0, 3)} ${mail.code.slice(3)}`)).token).uid,
  ).toBe(user.id);
});

test('the reply does not tell a known address from an unknown one', async () => {
  expect(await request((await addUser()).email)).toEqual(await request(newAddress()));
});

test('neither the code nor the address is stored as it is', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const stored = await read(collection('signInCodes').doc(sign('address', email)));
  expect(Object.values(stored)).not.toContain(code);
  expect(JSON.stringify(stored)).not.toContain(email);
});

test('a code expires after ten minutes', async () => {
  const email = newAddress();
  const code = await issueCode(email, new Date(Date.now() - 10 * 60_000));
  await expect(verify(email, code)).rejects.toThrow('codeExpired');
});

test('of 30 parallel wrong codes at most 5 are evaluated, and the right one is then refused', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const verdicts = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      verify(email, otherThan(code, index + 1)).catch((error) => error.message),
    ),
  );
  expect(countBy(verdicts)).toEqual({ codeWrong: 5, tooManyTries: 25 });
  await expect(verify(email, code)).rejects.toThrow('tooManyTries');
});

test('sending is limited by address', async () => {
  const email = newAddress();
  for (let sent = 0; sent < CODES_PER_WINDOW.address; sent++) await request(email);
  await expect(request(email)).rejects.toThrow('tooManyCodes');
  expect(await mailTo(email)).toHaveLength(CODES_PER_WINDOW.address);
});

test('sending is limited by caller, until the window has passed', async () => {
  const caller = uniqueId('caller');
  const now = new Date();
  await spendQuota('caller', caller, now);
  await collection('signInQuotas')
    .doc(sign('caller', caller))
    .update({ sent: CODES_PER_WINDOW.caller });

  await expect(spendQuota('caller', caller, now)).rejects.toThrow('tooManyCodes');
  await expect(
    spendQuota('caller', caller, new Date(now.getTime() + 31 * 60_000)),
  ).resolves.toBeUndefined();
});

test('a mail server that is down is reported, and uses up none of the limit', async () => {
  const email = `${uniqueId()}@${FAILING_DOMAIN}`;
  for (let tries = 0; tries <= CODES_PER_WINDOW.address; tries++) {
    await expect(request(email)).rejects.toThrow('mailFailed');
  }
});
