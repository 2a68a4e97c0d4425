import { expect } from '@playwright/test';

export const stepTitle = (phone, step) =>
  phone.role('heading', phone.t(`account:registration.steps.${step}`));

export const pad = (phone) => phone.role('img', phone.t('account:registration.pad'));

export const questions = (phone) => phone.page.getByRole('radiogroup');

export async function nextStep(phone, step) {
  await phone.button(phone.t('next')).click();
  await expect(stepTitle(phone, step)).toBeVisible();
}

export async function fillDetails(phone, details = {}) {
  const typed = { name: 'Ada Yalçın', birthDate: '1990-05-12', phone: '0532 111 22 33' };
  for (const [field, value] of Object.entries(typed))
    await phone.field(phone.t(`account:details.${field}`)).fill(details[field] ?? value);
}

export const answer = (phone, index, word) =>
  questions(phone)
    .nth(index)
    .getByRole('radio', { name: phone.t(word) })
    .click();

export async function answerNo(phone, { except = [] } = {}) {
  const count = await questions(phone).count();
  for (let index = 0; index < count; index += 1)
    if (!except.includes(index)) await answer(phone, index, 'no');
}

export const consent = (phone) => phone.role('checkbox', phone.t('account:registration.consent'));

/** Points of a looping line across the pad, in page coordinates. */
export async function scrawl(phone) {
  const { x, y, width, height } = await pad(phone).boundingBox();
  return Array.from({ length: 20 }, (_, step) => ({
    x: x + width * (0.2 + step * 0.03 + 0.07 * Math.cos(step)),
    y: y + height * (0.48 - 0.25 * Math.sin(step)),
  }));
}

export async function drawSignature(phone) {
  const { mouse } = phone.page;
  const [start, ...rest] = await scrawl(phone);
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of rest) await mouse.move(x, y);
  await mouse.up();
}

const BEFORE_STEP = {
  health: fillDetails,
  agreement: (phone) => answerNo(phone),
  privacy: () => {},
  signature: (phone) => consent(phone).click(),
};

/** Fills in a first registration, up to the start of a step. */
export async function reachStep(phone, target, details = {}) {
  for (const [step, fillIn] of Object.entries(BEFORE_STEP)) {
    await fillIn(phone, details);
    await nextStep(phone, step);
    if (step === target) return;
  }
}

export async function signAndConfirm(phone) {
  await drawSignature(phone);
  await phone.button(phone.t('confirm')).click();
  await expect(phone.tab(phone.t('tabs.Home'))).toBeVisible({ timeout: 60_000 });
}

/** All five steps, from the first screen that a new member sees to Home. */
export async function register(phone, details = {}) {
  await reachStep(phone, 'signature', details);
  await signAndConfirm(phone);
}
