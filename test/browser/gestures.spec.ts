import { LOGINS } from '@/dev/logins';

import { expect, test } from './support/test';

const TOUCH_STEP_COUNT = 6;
const HEADER_CENTER_OFFSET = 36;

/** A sheet's opening animation ends when its bottom edge reaches the bottom of the viewport. */
async function waitForOpeningAnimation(sheet) {
  const getBottomEdge = async () => {
    const { y, height } = await sheet.boundingBox();
    return Math.round(y + height);
  };
  await expect.poll(getBottomEdge).toBe(sheet.page().viewportSize().height);
}

async function swipeHeaderDown(sheet, distance) {
  const box = await sheet.boundingBox();
  const x = box.x + box.width / 2;
  const startY = box.y + HEADER_CENTER_OFFSET;
  const session = await sheet.page().context().newCDPSession(sheet.page());
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y: startY }]);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++)
    await dispatchTouch('touchMove', [{ x, y: startY + (distance * step) / TOUCH_STEP_COUNT }]);
  await dispatchTouch('touchEnd', []);
}

test('a touch swipe down on the header closes a sheet', async ({ openPhone }) => {
  const phone = await openPhone({ hasTouch: true, isMobile: true });
  const sheet = phone.role('dialog', 'Theme');
  await phone.signIn(LOGINS.member, '/settings');
  await phone.button(/^Theme/).tap();
  await waitForOpeningAnimation(sheet);

  await swipeHeaderDown(sheet, 120);

  await expect(sheet).toBeHidden();
});
