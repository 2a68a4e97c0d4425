import { LOGINS } from '@/dev/logins';
import { collection, readAll } from '@/functions/src/core/store';

import { expect, test } from './support/test';
import { callAs } from '../support/emulators';
import { addUser } from '../support/people';

test('an announcement with a picture reaches an open app, reads offline, and can be withdrawn', async ({
  phone,
  openPhone,
}) => {
  const admin = await openPhone();
  await admin.signIn(LOGINS.admin, '/content/announcements');
  await phone.signIn(await addUser());

  await admin.button('New announcement').click();
  await admin.field('Title').fill('Holiday hours');
  await admin.button('Publish').click();
  await expect(admin.text('This is required.')).toBeVisible();
  await admin.field('Text').fill('We close <b>early</b> on Friday.');
  const chooser = admin.page.waitForEvent('filechooser');
  const uploaded = admin.page.waitForResponse((response) => response.request().method() === 'PUT');
  await admin.button(admin.t('media:gallery')).click();
  await (await chooser).setFiles('content/movements/clips/cat-cow.jpg');
  await uploaded;
  await expect(admin.text(/%/)).toBeHidden();
  await admin.button('Publish').click();

  await expect(phone.role('status')).toContainText('Holiday hours');
  await expect(phone.button('Holiday hours, Studio news · Today')).toBeVisible();
  await phone.page.goto('/inbox?view=news');
  await expect(
    phone.button(/^New, Holiday hours/).locator('img[src*="announcements"]'),
  ).toBeVisible();

  await phone.restartOffline();
  await expect(phone.text(/Last updated/)).toBeVisible();
  await phone.button(/^New, Holiday hours/).click();
  await expect(phone.role('heading', 'Holiday hours')).toBeVisible();
  await expect(phone.text('We close <b>early</b> on Friday.')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.button(/^Holiday hours/)).toBeVisible();
  await phone.goOnline();

  await admin.button(/^Holiday hours/).click();
  await admin.field('Title').fill('New Year hours');
  await admin.button('Save').click();
  await expect(phone.button(/^New Year hours/)).toBeVisible();
  await admin.button(/^New Year hours/).click();
  await admin.button('Delete announcement').click();
  await admin.button('Delete').click();
  await expect(admin.button('New announcement')).toBeVisible();
  await expect(phone.button(/^New Year hours/)).toBeHidden();
});

test('an admin writes a survey, watches the results come in, closes it and deletes it', async ({
  phone,
}) => {
  await phone.signIn(LOGINS.admin, '/content/surveys');
  await phone.button('New survey').click();
  await phone.field('Title').fill('Tea or coffee');
  await phone.field('Question 1').fill('Anything to add?');
  await phone.role('radio', 'Text').click();
  await phone.button('Add question').click();
  await phone.field('Question 2').fill('What shall we serve?');
  await phone.button('Add option').click();
  await phone.field('Option 1').fill('Tea');
  await phone.field('Option 2').fill(' tea');
  await phone.field('Option 3').fill('Coffee');
  await phone.button('Publish').click();
  await expect(phone.text('This option is already in the list.')).toBeVisible();
  await phone.button('Remove option 2').click();
  await phone.button('Move question 2 up').click();
  await phone.button('Publish').click();

  await phone.button(/^Tea or coffee.*Open$/).click();
  await expect(phone.text('No responses yet')).toBeVisible();
  const [{ id, questions }] = await readAll(
    collection('surveys').where('title.en', '==', 'Tea or coffee'),
  );
  expect(questions.map(({ options }) => options.map(({ en }) => en))).toEqual([
    ['Tea', 'Coffee'],
    [],
  ]);
  const answers = { [questions[0].id]: [1], [questions[1].id]: 'Oat milk, please' };
  await callAs(await addUser(), 'answerSurvey', { surveyId: id, revision: 1, answers });
  await expect(phone.text('100% · 1')).toBeVisible();
  await expect(phone.text('Oat milk, please')).toBeVisible();

  await phone.button('Close now').click();
  await phone.role('alertdialog').getByRole('button', { name: 'Close now' }).click();
  await expect(phone.text(/^Closed /)).toBeVisible();
  await phone.button('Edit survey').click();
  await expect(phone.text(phone.t('news:surveyEditor.locked'))).toBeVisible();
  await expect(phone.field('Question 1')).toBeHidden();
  await phone.button('Delete survey').click();
  await phone.button('Delete').click();
  await expect(phone.button('New survey')).toBeVisible();
  await expect(phone.button(/^Tea or coffee/)).toBeHidden();
});
