import { DAY_MS } from '@/domain/time/calendar-date';
import { collection, readAll } from '@/functions/src/core/store';
import { findFile } from '@/functions/src/media/files';

import { addMeal, drink, saveMeal, storedUnsent, takeUnsentMealIds } from './support/nutrition';
import { expect, test } from './support/test';
import { mailTo } from '../support/emulators';
import { addUser } from '../support/people';

const onServer = (name, member) => readAll(collection(name).where('memberId', '==', member.id));
const mealNames = async (member) =>
  (await onServer('meals', member)).map(({ name }) => name).sort();
const expectWater = (phone, ml) =>
  expect(phone.role('img', `Water: ${ml} of 2,000 ml`)).toBeVisible();
const expectAllSent = (phone) => expect.poll(() => storedUnsent(phone)).toEqual([]);
const expectPicture = (row) =>
  expect
    .poll(() =>
      row
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);

test('acceptance 9: three glasses added in airplane mode are 750 ml after reconnecting and reloading', async ({
  phone,
  openPhone,
}) => {
  const member = await addUser();
  await phone.signIn(member, '/nutrition');
  await expect(phone.button('Remove the last glass')).toBeDisabled();
  await phone.goOffline();
  await drink(phone, 3);
  await expectWater(phone, '750');
  await expect(phone.text('Not sent yet')).toBeVisible();

  await phone.goOnline();
  await expectAllSent(phone);
  await phone.page.reload();
  await expectWater(phone, '750');
  expect(await onServer('waterEntries', member)).toHaveLength(3);

  await test.step('two devices add to it, and neither overwrites the other', async () => {
    const tablet = await openPhone();
    await tablet.signIn(member, '/nutrition');
    await phone.goOffline();
    await drink(phone, 2);
    await drink(tablet, 1);
    await phone.goOnline();
    await expectWater(phone, '1,500');
    await expectWater(tablet, '1,500');
  });
});

test('what is added, edited and deleted offline outlasts a restart and midnight, photo included', async ({
  phone,
}) => {
  const member = await addUser();
  const photoMeal = phone.button(/^Photo meal, 0 kcal, Tap to add values/);
  await phone.signIn(member, '/nutrition');
  await expectWater(phone, '0');
  await phone.goOffline();

  await drink(phone, 3);
  await phone.button('Remove the last glass').click();
  await addMeal(phone, { photo: true });
  await addMeal(phone, { name: 'Soup', kcal: '200' });
  await addMeal(phone, { name: 'Mistake', kcal: '900' });
  await phone.button(/^Soup/).click();
  await saveMeal(phone, { name: 'Lentil soup', kcal: '245' });
  await photoMeal.click();
  await phone.button('Delete meal').click();
  await phone.button('Undo').click();
  await phone.button(/^Mistake/).click();
  await phone.button('Delete meal').click();

  await phone.restartOffline();
  await expect(phone.button('Lentil soup, 245 kcal, Not sent yet')).toBeVisible();
  await expect(phone.role('img', /^Calories: 245\//)).toBeVisible();
  await expectWater(phone, '500');
  await expectPicture(photoMeal);
  expect(await mealNames(member)).toEqual([]);

  await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
  await phone.page.reload();
  await drink(phone, 1);
  await expectWater(phone, '250');
  await phone.page.clock.setSystemTime(Date.now());

  await phone.goOnline();
  await expectAllSent(phone);
  expect(await mealNames(member)).toEqual(['', 'Lentil soup']);
  expect(await onServer('waterEntries', member)).toHaveLength(3);
  await phone.page.reload();
  await expectPicture(photoMeal);

  await test.step('a photo taken off its meal is erased', async () => {
    const { photoUrl } = (await onServer('meals', member)).find(({ name }) => name === '');
    expect(await findFile(photoUrl)).toBeDefined();
    await photoMeal.click();
    await phone.button('Remove: Photo of the meal').click();
    await saveMeal(phone, { name: 'Salmon' });
    await expect.poll(() => findFile(photoUrl)).toBeUndefined();
  });
});

test('a second account on the same phone sees and sends nothing of the first', async ({
  phone,
}) => {
  const [first, second] = [await addUser(), await addUser()];
  const signOut = async () => {
    await phone.tab('Membership').click();
    await phone.button('Settings').click();
    await phone.button('Sign out').click();
  };
  // With no reload, so that Firestore still holds the write that was under way.
  const signIn = async ({ email }) => {
    await phone.askForCode(email);
    await phone.field(phone.t('signIn:code')).fill((await mailTo(email))[0].code);
    await phone.tab('Nutrition').click();
  };

  await phone.signIn(first, '/nutrition');
  phone.expectError(/ERR_FAILED/);
  await phone.page.route(/Firestore\/Write/, (route) => route.abort());
  await addMeal(phone, { name: 'Baklava', kcal: '330' });
  await expect(phone.text('Not sent yet')).toBeVisible();
  await signOut();
  await phone.role('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.field('E-mail address')).toBeVisible();
  await phone.page.unrouteAll();

  await signIn(second);
  await drink(phone, 1);
  await expect.poll(() => onServer('waterEntries', second)).toHaveLength(1);
  await expect(phone.text('No meals today')).toBeVisible();
  expect([await mealNames(first), await mealNames(second)]).toEqual([[], []]);
  await signOut();

  await signIn(first);
  await expectWater(phone, '0');
  await expectAllSent(phone);
  expect(await mealNames(first)).toEqual(['Baklava']);
});

test('a refused meal holds up nothing and can be retried or discarded, and a full device says so', async ({
  phone,
}) => {
  const member = await addUser();
  await phone.signIn(member, '/nutrition');
  await expectWater(phone, '0');
  await phone.goOffline();
  await addMeal(phone, { name: 'Simit', kcal: '280' });
  await addMeal(phone, { name: 'Ayran', kcal: '70' });
  const takenIds = await takeUnsentMealIds(phone);
  await drink(phone, 1);
  await phone.goOnline();
  await expect(phone.role('alert')).toHaveText([
    /Not saved: Meal · Simit/,
    /Not saved: Meal · Ayran/,
  ]);
  await expect.poll(() => onServer('waterEntries', member)).toHaveLength(1);

  for (const id of takenIds) await collection('meals').doc(id).delete();
  await phone.button(/^Retry: Meal · Simit/).click();
  await phone.button(/^Discard: Meal · Ayran/).click();
  await phone.button('Discard').click();
  await expectAllSent(phone);
  expect(await mealNames(member)).toEqual(['Simit']);

  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await drink(phone, 1);
  await expect(phone.role('alert')).toContainText('This device cannot store your changes.');
  await expectWater(phone, '250');
});
