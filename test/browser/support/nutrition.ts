import { expect } from '@playwright/test';

import { writeAll } from '@/functions/src/core/store';

const PHOTO = 'content/recipes/pictures/grilled-salmon.jpg';

export async function fillMeal(phone, { name, photo, ...values }) {
  if (name !== undefined) await phone.field(phone.t('nutrition:meal.name')).fill(name);
  for (const [nutrient, typed] of Object.entries(values))
    await phone.field(phone.t(`nutrition:nutrients.${nutrient}`)).fill(typed);
  if (!photo) return;
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(phone.t('media:gallery')).click();
  await (await chooser).setFiles(PHOTO);
  await expect(phone.role('img', phone.t('nutrition:meal.photo'))).toBeVisible();
}

export async function saveMeal(phone, details) {
  await fillMeal(phone, details);
  await phone.button(phone.t('save')).click();
  await expect(phone.role('dialog')).toBeHidden();
}

export async function addMeal(phone, details) {
  await phone.button(phone.t('nutrition:meal.add')).click();
  await saveMeal(phone, details);
}

/** The taps come with no pause between them. */
export function drink(phone, glasses) {
  return phone.button(phone.t('nutrition:water.add', { ml: 250 })).click({ clickCount: glasses });
}

export const storedUnsent = (phone) =>
  phone.page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/outbox/')));

/** Gives the ids of the phone's unsent meals to someone else, so that the rules refuse them. */
export async function takeUnsentMealIds(phone) {
  const ids = (await storedUnsent(phone)).flatMap((key) => key.split('/meals/')[1] ?? []);
  await writeAll(
    'meals',
    ids.map((id) => ({ id, memberId: 'someone-else' })),
  );
  return ids;
}
