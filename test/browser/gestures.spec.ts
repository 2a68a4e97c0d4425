import { LOGINS } from '@/dev/logins';

import { expect, test } from './support/test';

const TOUCH_STEP_COUNT = 6;

async function swipeDown(locator, distance) {
  const page = locator.page();
  // A trial click waits until the element's opening animation has ended.
  await locator.click({ trial: true });
  const { x, y } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y }]);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++)
    await dispatchTouch('touchMove', [{ x, y: y + (distance * step) / TOUCH_STEP_COUNT }]);
  await dispatchTouch('touchEnd', []);
}

test('a touch swipe down on the header closes the request sheet', async ({ openPhone }) => {
  const phone = await openPhone({ hasTouch: true, isMobile: true });
  await phone.signIn(LOGINS.member);
  await phone.button('Request appointment').tap();

  await swipeDown(phone.role('heading', 'Request appointment'), 150);

  await expect(phone.role('dialog', 'Request appointment')).toBeHidden();
});
