import { addMeal, drink, fillMeal, saveMeal } from './support/nutrition';
import { expect, test } from './support/test';
import { addUser } from '../support/people';

test('acceptance 8: with a goal of 1,800 kcal, a 500 kcal meal makes the ring show 500/1,800', async ({
  phone,
}) => {
  const ring = phone.role('img', /^Calories:/);
  await phone.signIn(await addUser(), '/nutrition');
  await expect(phone.text('No meals today')).toBeVisible();

  await phone.button('Daily goals').click();
  await phone.field('Calories').fill('1,800');
  await expect(phone.text('That is 200 kcal more than your calorie goal.')).toBeVisible();
  await phone.button('Fit macros to calories').click();
  await expect(phone.field('Protein')).toHaveValue('90');
  await phone.button('Save').click();

  await addMeal(phone, { name: 'Menemen', kcal: '500' });
  await expect(ring).toContainText('500/1,800');

  await test.step('Home follows', async () => {
    await drink(phone, 1);
    await phone.tab('Home').click();
    await expect(phone.button('250 of 2,000 ml')).toBeVisible();
    await phone.button('500 of 1,800 kcal').click();
  });

  await test.step('an edit passes the goal', async () => {
    await phone.button(/^Menemen/).click();
    await saveMeal(phone, { kcal: '1900' });
    await expect(ring).toContainText('100 kcal over');
  });

  await test.step('a delete is undone', async () => {
    await phone.button(/^Menemen/).click();
    await phone.button('Delete meal').click();
    await expect(ring).toContainText('1,800 kcal left');
    await phone.button('Undo').click();
    await expect(ring).toContainText('1,900/1,800');
  });

  await test.step('two taps log it again, on an earlier day', async () => {
    await phone.button('Earlier days').click();
    await phone.button('Previous week').click();
    await expect(phone.text('No meals on this day')).toBeVisible();
    await phone.button('Add meal').click();
    await phone.button('Log again: Menemen, 1,900 kcal').click();
    await expect(ring).toContainText('1,900/1,800');
    await phone.button('Back to today').click();
    await expect(phone.button(/^Menemen/)).toHaveCount(1);
  });
});

test('numbers are read as typed in Turkish, and a wrong one is explained at its field', async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: 'tr-TR' });
  await phone.signIn(await addUser(), '/nutrition');
  await phone.button('Öğün ekle').click();
  await fillMeal(phone, { name: 'Mantı', kcal: '10.001', proteinG: '1,800', fatG: '-2' });
  await phone.button('Kaydet').click();
  await expect(phone.role('alert')).toHaveText([
    phone.t('field.atMost', { limit: '10.000' }),
    phone.t('errors:numberAmbiguous'),
    phone.t('field.notNegative'),
  ]);

  await saveMeal(phone, { kcal: '', proteinG: '12,5', fatG: '10 gr' });
  await phone.button(/^Mantı, 140 kcal, P\s12,5\sg/).click();
  await saveMeal(phone, { kcal: '1.800' });
  await expect(phone.role('img', /^Kalori:/)).toContainText('1.800/2.000');
});
