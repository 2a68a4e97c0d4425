import { collection } from '@/functions/src/core/store';

import { expect, test } from './support/test';
import { addSurvey } from '../support/news';
import { addUser } from '../support/people';

let survey;

async function fillAllAnswers(phone) {
  await phone.role('radio', 'Evenings').click();
  await phone.role('checkbox', 'Roof').click();
  await phone.field('Why?').fill('It is cooler');
}

async function submitAllAnswers(phone) {
  await fillAllAnswers(phone);
  await phone.button('Submit answers').click();
  await expect(phone.text('Submitted')).toBeVisible();
}

test.beforeEach(async ({ phone }) => {
  survey = await addSurvey();
  await phone.signIn(await addUser());
  await phone.button(/^Summer plans, Survey/).click();
});

test.afterEach(() => collection('surveys').doc(survey.id).delete());

test('acceptance 11: a submitted survey, reopened, shows Submitted and is read-only', async ({
  phone,
}) => {
  await submitAllAnswers(phone);

  await phone.page.goto('/inbox?view=news');
  await phone.button(/^Summer plans.*Submitted$/).click();

  await expect(phone.role('radio', 'Evenings')).toBeChecked();
  await expect(phone.role('checkbox', 'Roof')).toBeChecked();
  await expect(phone.text('Submitted')).toBeVisible();
  await expect(phone.text('It is cooler')).toBeVisible();
  await expect(phone.role('radio', 'Mornings')).toBeDisabled();
  await expect(phone.field('Why?')).toBeHidden();
  await expect(phone.button('Submit answers')).toBeHidden();
});

test('Home replaces a submitted survey with the next unanswered one', async ({ phone }) => {
  await submitAllAnswers(phone);

  await phone.button('Back').click();

  await expect(phone.button(/^Help us plan/)).toBeVisible();
  await expect(phone.button(/^Summer plans/)).toBeHidden();
});

test('an unanswered choice question blocks the submission', async ({ phone }) => {
  await phone.role('radio', 'Evenings').click();

  await phone.button('Submit answers').click();

  await expect(phone.text('Choose an answer.')).toBeVisible();
});

test('an offline submission fails and keeps the answers', async ({ phone }) => {
  await fillAllAnswers(phone);
  await phone.goOffline();

  await phone.button('Submit answers').click();

  await expect(phone.role('alert')).toContainText("You're offline");
  await expect(phone.field('Why?')).toHaveValue('It is cooler');
});
