import { AxeBuilder } from '@axe-core/playwright';
import sortBy from 'lodash/sortBy';

import { LOGINS } from '@/dev/logins';

import { expect, test } from '../browser/support/test';
import { partsIn } from '../support/tables';

const TALLEST = 2400;

/** How much of the screen's or the sheet's content is scrolled out of sight. */
function hiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      !element.closest('[aria-hidden="true"]') && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function settle(phone) {
  await phone.loaded();
  await phone.page.waitForTimeout(250);
  await phone.page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete || !image.checkVisibility() || image.y > innerHeight || image.x > innerWidth,
    ),
  );
  await phone.page.waitForTimeout(250);
}

/** Each demo login signs in once; its later pictures start from that browser's storage. */
const sessions = {};

// Pictures that make a user of their own come last, so that the admin's lists show the demo studio.
const shots = sortBy(partsIn('test/screens/catalogue').flat(), ({ as }) => as instanceof Function);

for (const { name, as, path, prepare } of shots) {
  test(name, async ({ openPhone, viewport }, { project }) => {
    const phone = await openPhone({ storageState: sessions[as] });
    const { page } = phone;
    if (!as || sessions[as]) await phone.open(path);
    else await phone.signIn(LOGINS[as] ?? (await as()), path);
    if (LOGINS[as]) sessions[as] ??= await phone.session();
    await prepare?.(phone);
    await settle(phone);

    const file = `screens/${project.name.replace('screens-', '')}/${name}`;
    await page.screenshot({ path: `${file}.png` });
    const hidden = await page.evaluate(hiddenHeight);
    if (hidden > 40) {
      await page.setViewportSize({
        ...viewport,
        height: Math.min(viewport.height + hidden, TALLEST),
      });
      await settle(phone);
      await page.screenshot({ path: `${file}.whole.png` });
    }

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
    expect(serious).toEqual([]);
  });
}
