import { LOGINS } from '@/dev/logins';
import { FAILING_DOMAIN } from '@/dev/mailbox/mailbox';
import { issueCode } from '@/functions/src/auth/codes';
import { collection } from '@/functions/src/core/store';

import { mailTo } from '../support/emulators';
import { addUser } from '../support/people';
import { expect, test } from './support/test';

test('a member signs in with a pasted code, and stays signed in after a restart, also offline', async ({
  phone,
}) => {
  await phone.page.goto('/');
  await expect(phone.page.locator('body')).not.toContainText('denge.test');
  await phone.askForCode(` ${LOGINS.member.email.toUpperCase()} `);
  await phone.field('Sign-in code').fill((await mailTo(LOGINS.member.email))[0].subject);
  await expect(phone.tab('Calendar')).toBeVisible({ timeout: 45_000 });

  await phone.page.reload();
  await expect(phone.tab('Calendar')).toBeVisible();
  await phone.restartOffline();
  await expect(phone.tab('Calendar')).toBeVisible();
});

test('a wrong code, too many tries and an expired code each have their message', async ({
  phone,
}) => {
  const { email } = await addUser();
  phone.expectError(/status of 400/);
  await phone.page.goto('/');
  await phone.askForCode(email);
  const { code } = (await mailTo(email))[0];

  for (let tries = 1; tries <= 5; tries++) {
    await phone.field('Sign-in code').fill(`${(Number(code[0]) + tries) % 10}${code.slice(1)}`);
    await expect(phone.text(/That code is not right/)).toBeVisible();
  }
  await phone.field('Sign-in code').fill(code);
  await expect(phone.text(/Too many tries/)).toBeVisible();

  await phone
    .field('Sign-in code')
    .fill(await issueCode(email, new Date(Date.now() - 11 * 60_000)));
  await expect(phone.text(/That code has expired/)).toBeVisible();
});

test('a new code can be asked for after a countdown', async ({ phone }) => {
  const { email } = await addUser();
  await phone.page.clock.install();
  await phone.page.goto('/');
  await phone.askForCode(email);
  await expect(phone.button(/Send a new code in \d+ s/)).toBeDisabled();

  await phone.page.clock.fastForward(31_000);
  await phone.button('Send a new code').click();
  await expect(phone.text('A new code is on its way.')).toBeVisible();
  expect(await mailTo(email)).toHaveLength(2);
});

test('offline, or with the mail server down, sign-in says so and keeps the address', async ({
  phone,
}) => {
  const email = `elif@${FAILING_DOMAIN}`;
  phone.expectError(/status of 400/);
  await phone.page.goto('/');
  await phone.field('E-mail address').fill(email);
  await phone.goOffline();
  await phone.button('Send me a code').click();
  await expect(phone.text(/You're offline/)).toBeVisible();

  await phone.goOnline();
  await phone.button('Send me a code').click();
  await expect(phone.text(/We could not send the e-mail/)).toBeVisible();
  await expect(phone.field('E-mail address')).toHaveValue(email);
});

test('an open app follows a demotion, and signs a deleted user out', async ({ phone }) => {
  const admin = await addUser('admin');
  // The admin's first screen may still be asking the server when the role goes.
  phone.expectError(/status of 403/);
  await phone.signIn(admin);
  await expect(phone.tab('Members')).toBeVisible();

  await collection('users').doc(admin.id).update({ role: 'member' });
  await expect(phone.tab('Calendar')).toBeVisible();
  await expect(phone.tab('Members')).toBeHidden();

  await collection('users').doc(admin.id).delete();
  await expect(phone.field('E-mail address')).toBeVisible();
});
