import { STARTER_MOVEMENTS } from '@/content/movements';

import { expect, test } from './support/test';
import { addUser } from '../support/people';
import { addOwnProgram, logsOf } from '../support/programs';

async function openPrograms(phone) {
  const member = await addUser();
  await addOwnProgram(member);
  await phone.signIn(member, '/programs');
  await expect(phone.button('Start day 1')).toBeVisible();
  return member;
}

async function finishEarly(phone) {
  await phone.button('Finish').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Finish' }).click();
}

async function expectVideoToAdvance({ page }) {
  const time = () => page.locator('video').evaluate((video) => video.currentTime);
  const before = await time();
  await expect.poll(time).not.toBe(before);
}

test('acceptance 7: finishing after 2 sets shows 1 workout in the week’s progress', async ({
  phone,
}) => {
  const member = await openPrograms(phone);
  await phone.button('Start day 1').click();
  await phone.button('Done, set 1').click();
  await phone.button('Undo set 1').click();
  await finishEarly(phone);
  await expect(phone.text('0 workouts · 0 min')).toBeVisible();

  await phone.button('Start day 1').click();
  await expectVideoToAdvance(phone);
  await phone.button('Done, set 1').click();
  await phone.button('Done, set 2').click();
  await finishEarly(phone);
  await expect(phone.text('2/4')).toBeVisible();

  await phone.button('See progress').click();
  await expect(phone.role('heading', '1 workout')).toBeVisible();
  await expect(phone.role('img', /day: 1 workout$/)).toHaveCount(1);
  await expect.poll(() => logsOf(member)).toMatchObject([{ completedSets: 2, totalSets: 4 }]);
  await phone.button('Previous week').click();
  await phone.button('Choose a program').click();
  await expect(phone.button('Start day 2')).toBeVisible();
});

test('a workout resumes after a reload, and the time away is not counted', async ({ phone }) => {
  const member = await openPrograms(phone);
  await phone.button('Start day 1').click();
  await phone.button('Done, set 2').click();
  await phone.button('Next').click();
  await expect(phone.text('5 breaths')).toBeVisible();

  await phone.page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await phone.page.reload();
  await expect(phone.text('Movement 2 of 2')).toBeVisible();
  await phone.button('Pause and leave').click();
  await phone.tab('Programs').click();
  await phone.button('Resume day 1').click();
  await phone.button('Previous movement').click();
  await expect(phone.button('Undo set 2')).toBeVisible();
  await expect(phone.page.getByRole('timer')).not.toHaveText('00:00');
  await finishEarly(phone);

  await expect.poll(() => logsOf(member)).toHaveLength(1);
  const [log] = await logsOf(member);
  expect(log.finishedAt - log.startedAt).toBeGreaterThan(9 * 60_000);
  expect(log.activeSeconds).toBeGreaterThan(0);
  expect(log.activeSeconds).toBeLessThan(120);
});

test('a failed video gives way to its thumbnail and description, until Retry', async ({
  phone,
}) => {
  const { page } = phone;
  phone.expectError(/ERR_FAILED/);
  await page.route(/starter-video/, (route) => route.abort());
  await openPrograms(phone);
  await phone.button('Start day 1').click();
  await expect(phone.text('The video could not be played.')).toBeVisible();
  await expect(phone.text(STARTER_MOVEMENTS['shoulder-bridge'].description.en)).toBeVisible();
  await expect(page.locator('img[src*="shoulder-bridge/starter-thumbnail"]:visible')).toHaveCount(
    1,
  );

  await page.unroute(/starter-video/);
  await phone.button('Retry').click();
  await expectVideoToAdvance(phone);
});

test('a workout done offline survives a restart and arrives once', async ({ phone }) => {
  const member = await openPrograms(phone);
  await phone.restartOffline();
  await phone.button('Start day 1').click();
  await expect(phone.text('The video plays once you are back online.')).toBeVisible();
  await phone.button('Done, set 1').click();
  await finishEarly(phone);
  await phone.button('See progress').click();

  await phone.restartOffline();
  const unsent = phone.text(phone.t('nutrition:outbox.unsent'));
  await expect(unsent).toBeVisible();
  expect(await logsOf(member)).toEqual([]);

  await phone.goOnline();
  await expect(unsent).toBeHidden();
  await expect.poll(() => logsOf(member)).toHaveLength(1);
  await phone.page.reload();
  await expect(phone.role('heading', '1 workout')).toBeVisible();
  expect(await logsOf(member)).toMatchObject([{ completedSets: 1 }]);
});
