import { readFile } from 'node:fs/promises';

import {
  answer,
  answerNo,
  consent,
  fillDetails,
  nextStep,
  pad,
  questions,
  reachStep,
  scrawl,
  stepTitle,
} from './support/registration';
import { expect, test } from './support/test';
import { addNewcomer } from '../support/forms';
import { pagesOf } from '../support/pdf';
import { uniqueId } from '../support/people';

const NO_SIGNATURE = 'Draw your signature in the box. A dot is not enough.';

async function signWithFinger(phone) {
  const screen = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const [start, ...rest] = await scrawl(phone);
  await touch('touchStart', start);
  for (const point of rest) await touch('touchMove', point);
  await touch('touchEnd');
}

const hasInk = (canvas) =>
  canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);

test('acceptance 1: an unanswered health question blocks the step and is highlighted', async ({
  phone,
}) => {
  await phone.signIn({ email: `${uniqueId('new')}@example.com` });
  await reachStep(phone, 'health');
  await answerNo(phone, { except: [0] });
  const skipped = questions(phone).first();
  await expect(skipped).not.toBeInViewport();

  await phone.button('Next').click();
  await expect(phone.text('Answer yes or no.')).toBeInViewport();
  await expect(skipped).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.text('Step 2 of 5')).toBeVisible();

  await answer(phone, 0, 'yes');
  await expect(phone.text('Answer yes or no.')).toBeHidden();
  await phone.button('Next').click();
  await expect(phone.text('Add a short note for this answer.')).toBeVisible();
  await expect(phone.field('Note for question 1')).toBeFocused();
  await expect(stepTitle(phone, 'health')).toBeVisible();
});

test('acceptance 2: signing opens Home, and the documents hold the signed PDF', async ({
  openPhone,
}) => {
  const phone = await openPhone({ hasTouch: true, viewport: { width: 360, height: 600 } });
  const { page } = phone;
  await phone.signIn(await addNewcomer(), '/calendar');
  await expect(page.getByRole('tab')).toHaveText(['Forms', 'Membership', 'Settings']);

  await fillDetails(phone, { name: 'Işıl Çağlar' });
  await nextStep(phone, 'health');
  await answerNo(phone);
  await answer(phone, 2, 'yes');
  await phone.field('Note for question 3').fill('Bel fıtığı');
  await nextStep(phone, 'agreement');
  await nextStep(phone, 'privacy');
  await phone.button('Next').click();
  await expect(consent(phone)).toBeInViewport();
  await expect(phone.text('Tick the box to go on.')).toBeInViewport();
  await consent(phone).click();
  await nextStep(phone, 'signature');

  await test.step('a dot is no signature, and a finger draws without scrolling', async () => {
    await pad(phone).tap();
    await phone.button('Confirm').click();
    await expect(phone.text(NO_SIGNATURE)).toBeVisible();
    const place = await pad(phone).boundingBox();
    await signWithFinger(phone);
    await expect(phone.text(NO_SIGNATURE)).toBeHidden();
    expect(await pad(phone).boundingBox()).toEqual(place);
  });

  await test.step('neither being offline nor going back loses anything', async () => {
    await phone.goOffline();
    await phone.button('Confirm').click();
    await expect(page.getByRole('alert')).toContainText("You're offline");
    await phone.goOnline();
    for (let step = 0; step < 4; step += 1) await phone.button('Back').click();
    await expect(phone.field('Full name')).toHaveValue('Işıl Çağlar');
    for (const step of ['health', 'agreement', 'privacy', 'signature']) await nextStep(phone, step);
    await expect.poll(() => pad(phone).evaluate(hasInk)).toBe(true);
  });

  await phone.button('Confirm').click();
  await expect(phone.tab('Home')).toHaveAttribute('aria-selected', 'true', { timeout: 60_000 });
  await phone.tab('Membership').click();
  await expect(phone.text('Membership agreement')).toBeVisible();
  const download = page.waitForEvent('download');
  await phone.button('Share Health declaration').click();
  expect((await download).suggestedFilename()).toBe('Health declaration.pdf');
  const text = pagesOf(await readFile(await (await download).path())).join(' ');
  expect(text).toMatch(/Member: Işıl Çağlar.*scoliosis\? Yes Bel fıtığı/);

  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain('Işıl Çağlar');
  expect(stored).not.toMatch(/Bel fıtığı|data:image/);
});
