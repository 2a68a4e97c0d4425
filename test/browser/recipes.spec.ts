import { STARTER_RECIPES } from '@/content/recipes';
import { collection, readAll } from '@/functions/src/core/store';

import { expect, test } from './support/test';
import { addUser, uniqueId } from '../support/people';
import { cameraPhoto, cornersOf, UPRIGHT } from '../support/pictures';

const COOKBOOK = '/nutrition?view=recipes';

const card = (phone, title) => phone.button(new RegExp(`^${title}, `));

/** The stored picture inside `holder`, once the browser has decoded it. */
async function decodedPicture(holder) {
  const picture = holder.locator('img[src*="/media/"]');
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  return picture;
}

async function pick(phone, name, mimeType, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Gallery').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('an admin publishes a recipe, and a member sees its picture @recipes', async ({
  phone: admin,
  openPhone,
}) => {
  const title = uniqueId('Kısır');
  const member = await openPhone();
  await member.signIn(await addUser(), COOKBOOK);
  await member.field('Search recipes or ingredients').fill(title);
  await admin.signIn(await addUser('admin'), '/content/recipes');
  await admin.button('New recipe').click();
  await admin.field('Title').fill(title);
  await admin.field('Total time').fill('20');
  await admin.field('Calories').fill('310');
  await admin.field('Ingredients').fill('• 1½ cups fine bulgur\n\n• 1 lemon\n• Salt');
  await admin.field('Steps').fill('1. Soak the bulgur. 2. Knead and serve.');
  await expect(admin.text('3 ingredients')).toBeVisible();

  await test.step('a picture that the browser cannot decode is named as such', async () => {
    await pick(admin, 'IMG_1.heic', 'image/heic', Buffer.from('\0\0\0\x18ftypheic'));
    await expect(admin.text(/choose a JPEG/)).toBeVisible();
  });

  await test.step('a failed upload holds the form back, and can be retried', async () => {
    admin.expectError(/ERR_FAILED/);
    await admin.page.route(/kind=picture/, (route) => route.abort(), { times: 1 });
    await pick(admin, 'IMG_2.jpg', 'image/jpeg', await cameraPhoto());
    await expect(admin.button('Retry')).toBeVisible();
    await admin.button('Publish').click();
    await expect(admin.text(/has not been uploaded yet/)).toBeVisible();
    await admin.button('Retry').click();
    await expect(admin.text(/has not been uploaded yet/)).toBeHidden();
  });

  await test.step('a draft can be previewed, and stays hidden from members', async () => {
    await admin.button('Preview').click();
    await expect(admin.role('checkbox', '1½ cups fine bulgur')).toBeVisible();
    await expect(admin.text('Knead and serve.')).toBeVisible();
    await admin.button('Close').click();
    await admin.button('Save draft').click();
    await admin.button(`${title}, 310 kcal · 20 min, Draft`).click();
    await expect(member.text('No recipes found')).toBeVisible();
  });

  await admin.button('Publish').click();
  const picture = await decodedPicture(card(member, title));
  const served = await member.page.request.get(await picture.getAttribute('src'));
  expect(await cornersOf(await served.body())).toEqual(UPRIGHT);
  await card(member, title).click();
  await member.button('Show the whole picture').click();
  await decodedPicture(member.role('dialog', title));
  await member.button('Close').click();

  await card(admin, title).click();
  await admin.button('Unpublish').click();
  await expect(member.text('This is no longer here')).toBeVisible();
  await card(admin, title).click();
  await admin.button('Delete recipe').click();
  await admin.button('Delete').click();
  await expect(admin.button('New recipe')).toBeVisible();
  await expect(card(admin, title)).toBeHidden();
});

test('a member finds, saves, scales, shares and cooks a recipe in Turkish @recipes', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    locale: 'tr-TR',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const soup = card(phone, 'Mercimek çorbası');
  await phone.signIn(await addUser('member', { language: 'tr' }), COOKBOOK);
  await phone.field('Tarif veya malzeme ara').fill('MERCIMEK corbasi');
  await expect(card(phone, '.+')).toHaveCount(1);
  await phone.role('checkbox', 'Kaydet: Mercimek çorbası').click();
  await phone.button(phone.t('clear')).click();
  await phone.role('checkbox', 'Kaydedilenler').click();
  await expect(card(phone, '.+')).toHaveCount(1);

  await soup.click();
  await phone.button(phone.t('decrease', { label: 'Porsiyon' })).click({ clickCount: 3 });
  await phone.role('checkbox', 'Yarım kuru soğan').click();
  await phone.button('Alışveriş listesini paylaş').click();
  await expect(phone.text('Alışveriş listesi kopyalandı')).toBeVisible();
  const list = await phone.page.evaluate(() => navigator.clipboard.readText());
  expect(list).toContain('• 4,5 su bardağı sıcak su');

  await phone.button('Pişirmeye başla').click();
  await phone.button('Malzemeler').click();
  await expect(phone.role('checkbox', 'Yarım kuru soğan')).toBeChecked();
  await phone.button(phone.t('close')).click();
  await phone.button(phone.t('next')).click();
  await phone.button('5 dk sayaç başlat').click();
  await phone.button(phone.t('next')).click();
  await phone.button(phone.t('back')).click();
  await phone.button('Pişirmeye devam et').click();
  await phone.page.clock.setSystemTime(Date.now() + 5 * 60_000);
  await expect(phone.text('2. adımın süresi doldu')).toBeVisible();
});

test('offline, recipes and seen pictures open, and a portion counts towards today @recipes', async ({
  phone,
}) => {
  const { page } = phone;
  const member = await addUser();
  const search = phone.field('Search recipes or ingredients');
  // Playwright switches the browser's cache off for as long as it intercepts requests.
  await page.context().unrouteAll();
  await phone.signIn(member, COOKBOOK);
  await search.fill('berry oat');
  await decodedPicture(card(phone, 'Berry oat bowl'));
  await page.goto('/nutrition');
  await expect(phone.tab('Recipes')).toBeVisible();
  await phone.loaded();

  await phone.goOffline();
  await phone.tab('Recipes').click();
  await search.fill('berry oat');
  await decodedPicture(card(phone, 'Berry oat bowl'));
  await card(phone, 'Berry oat bowl').click();
  await decodedPicture(phone.button('Show the whole picture'));
  await phone.button('Add to my meals').click();
  await phone.button('Increase Portion').click({ clickCount: 2 });
  await phone.button('Add to today').click();
  await phone.button('Back').click();
  await phone.tab('Today').click();
  const kcal = 2 * STARTER_RECIPES['berry-oat-bowl'].kcal;
  await expect(phone.text(String(kcal)).first()).toBeVisible();

  await phone.goOnline();
  const meals = () => readAll(collection('meals').where('memberId', '==', member.id));
  await expect.poll(meals).toMatchObject([{ kcal, mealType: 'breakfast' }]);
});
