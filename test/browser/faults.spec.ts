import { collection, readAll } from '@/functions/src/core/store';

import { addUser, day } from '../support/people';
import { addBooking, addClass, addInstructor, addMember } from '../support/schedule';
import { expect, test } from './support/test';

test('a request outlasts functions that are down and a reply that is lost, and is made once', async ({
  phone,
}) => {
  const { page } = phone;
  const member = await addMember();
  await addBooking(member, await addClass(await addInstructor('Ela Gür', { daysOff: [day(0)] })));
  const requests = () =>
    readAll(collection('appointmentRequests').where('memberId', '==', member.id));
  const [note, send] = [
    phone.field('Note for Ela (optional)'),
    phone.button(/^Request \w+ 11:00$/),
  ];

  phone.expectError(/ERR_CONNECTION_REFUSED|ERR_CONNECTION_RESET/);
  await phone.signIn(member);
  await phone.button('Request appointment').click();
  await phone.role('radio', '11:00').click();
  await note.fill('Boynum tutuldu');

  await page.route('**/api', (route) => route.abort('connectionrefused'));
  await send.click();
  await expect(page.getByRole('alert')).toContainText('We could not reach the server');

  await expect(note).toHaveValue('Boynum tutuldu');

  await page.route('**/api', (route) => route.fetch().then(() => route.abort('connectionreset')));
  await send.click();
  await expect(phone.text('Request sent to Ela Gür.')).toBeVisible();
  expect(await requests()).toMatchObject([{ note: 'Boynum tutuldu' }]);
});

test('a silent database ends in a message and Retry, not an endless skeleton', async ({
  phone,
}) => {
  const { page } = phone;
  phone.expectError(/ERR_FAILED|Could not reach Cloud Firestore/);
  await phone.signIn(await addMember());
  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await page.goto('/programs');
  await expect(phone.text('This did not load')).toBeVisible();

  await page.unroute(/Firestore\/Listen/);
  await phone.button('Retry').click();
  await expect(phone.button('Start day 1')).toBeVisible();
});

test('an unreadable cache entry is read afresh, and one that crashes a screen stays in that screen', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn(await addUser(), '/programs');
  await page.goto('/membership');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes('"users"')) localStorage[key] = '{"json":{"sour';
      if (key.includes('"programs"'))
        localStorage[key] = localStorage[key].replaceAll('"days"', '"lost"');
    }
  });

  phone.expectError(/TypeError/);
  await page.reload();
  await phone.tab('Programs').click();
  await expect(phone.text('This screen ran into a problem')).toBeVisible();
  await phone.tab('Home').click();
  await expect(phone.button('0 sessions left')).toBeVisible();
  await phone.tab('Programs').click();
  await phone.button('Retry').click();
  await expect(phone.button('Start day 1')).toBeVisible();
});
