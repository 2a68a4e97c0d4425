import { STARTER_MOVEMENTS } from '@/content/movements';
import { STARTER_PROGRAMS } from '@/content/programs';

import { expect, test } from './support/test';
import { addUser, uniqueId } from '../support/people';
import { programsOf } from '../support/programs';

const [BRIDGE, CAT_COW, HUNDRED] = ['shoulder-bridge', 'cat-cow', 'the-hundred'].map(
  (id) => STARTER_MOVEMENTS[id].name.en,
);

const card = (phone, name) => phone.button(new RegExp(`^${name}, `));

async function addMovements(phone, names) {
  await phone.button('Add movements').click();
  for (const name of names) {
    await phone.field('Search movements').fill(` ${name.toUpperCase()} `);
    await phone.role('checkbox', name).click();
  }
  await phone.button(/^Add \d movement/).click();
}

test('acceptance 6: a program of 2 days with 3 movements at 3×12 appears under My programs', async ({
  phone,
}) => {
  const member = await addUser();
  await phone.signIn(member, '/programs');
  await phone.tab('My programs').click();
  await phone.button('New program').click();

  await addMovements(phone, [BRIDGE, CAT_COW, HUNDRED]);
  for (const name of [BRIDGE, CAT_COW, HUNDRED])
    await phone.button(`Increase Reps, ${name}`).dblclick();
  await phone.button('Increase Days').click();
  await phone.button('Save').click();
  await expect(phone.text('This is required.')).toBeVisible();
  await expect(phone.text('Day 2: Add at least one movement, or remove the day.')).toBeVisible();

  await phone.field('Name').fill('Strong back');
  await phone.button('Copy day').click();
  await phone.button('Day 2, 0 movements').click();
  await phone.button('Reorder').click();
  await phone.button(`Move ${HUNDRED} up`).click();
  await phone.button('Decrease Days').click();
  await expect(phone.role('alertdialog', 'Remove day 2?')).toBeVisible();
  await phone.button('Cancel').click();
  await phone.button('Save').click();

  await phone.button(/^Strong back, Pilates · 2 days/).click();
  await expect(phone.button(/, 3 × 12$/)).toHaveText(
    [BRIDGE, CAT_COW, HUNDRED, BRIDGE, HUNDRED, CAT_COW].map((name) => `${name}3 × 12`),
  );
  const items = Array(3).fill({ sets: 3, reps: 12 });
  await expect.poll(() => programsOf(member)).toMatchObject([{ days: [{ items }, { items }] }]);
});

test('a studio program is found by filter, is read-only, and can be copied', async ({ phone }) => {
  const member = await addUser();
  const { name, days } = STARTER_PROGRAMS['yoga-beginner'];
  await phone.signIn(member, '/programs');
  await phone.role('checkbox', 'Yoga').click();
  await phone.role('checkbox', 'Beginner').click();
  await expect(phone.button(/ · \d days?, /)).toHaveCount(1);
  await card(phone, name.en).click();
  await expect(phone.button('Copy to my programs')).toBeVisible();
  await expect(phone.button('Edit program')).toBeHidden();

  await phone.button('Copy to my programs').click();
  await phone.button('Edit program').click();
  await phone.field('Name').fill('Evening yoga');
  await phone.button('Save').click();
  await expect
    .poll(() => programsOf(member))
    .toMatchObject([{ name: { en: 'Evening yoga' }, days }]);

  await phone.button('Delete program').click();
  await phone.button('Delete').click();
  await expect.poll(() => programsOf(member)).toEqual([]);
  await expect(card(phone, name.en)).toBeVisible();
});

test('an admin uploads a movement and builds a program, which outlives its archiving', async ({
  phone,
}) => {
  const [movement, program] = [uniqueId('Swan'), uniqueId('Backbends')];
  const upload = async (button, file) => {
    const chooser = phone.page.waitForEvent('filechooser');
    const sent = phone.page.waitForResponse(
      (reply) => /\/media\/.*kind=/.test(reply.url()) && reply.request().method() !== 'OPTIONS',
    );
    await phone.button(button).click();
    await (await chooser).setFiles(`content/movements/clips/${file}`);
    await sent;
  };
  await phone.signIn(await addUser('admin'), '/content/movements');
  await phone.button('New movement').click();
  await upload('Choose a video', 'cat-cow.mp4');
  await upload('Gallery', 'cat-cow.jpg');
  await phone.field('Name').fill(movement);
  await phone.field('Description').fill('Lift the chest from the mat.');
  await phone.role('radio', 'Back').click();
  await phone.button('Save').click();
  await expect(card(phone, movement)).toBeVisible();

  await phone.page.goto('/content/programs');
  await phone.button('New program').click();
  await phone.field('Name').fill(program);
  await addMovements(phone, [movement]);
  await phone.button('Save').click();
  await card(phone, program).click();
  await card(phone, movement).click();
  await expect(phone.text('Lift the chest from the mat.')).toBeVisible();
  await phone.button('Archive').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  await expect(phone.button('Restore')).toBeVisible();

  await phone.button('Back').click();
  await expect(card(phone, movement)).toBeVisible();
  await phone.button('Edit program').click();
  await phone.button('Add movements').click();
  await phone.field('Search movements').fill(movement);
  await expect(phone.text('No movement matches')).toBeVisible();
});
