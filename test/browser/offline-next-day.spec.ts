import { DAY_MS } from '@/domain/time/calendar-date';

import { expect, test } from './support/test';
import { addPackage, day } from '../support/people';
import { addBooking, addClass, addInstructor, addMember } from '../support/schedule';

const TEST_DETAILS = { tag: '@booking' };

/** Advances the clock only after the network is cut, so that no query of the next day is cached. */
async function restartOfflineNextDay(phone) {
  await phone.restartOffline();
  await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
  await phone.page.reload();
}

test(
  'Home shows the next class from the cache of the previous day',
  TEST_DETAILS,
  async ({ phone }) => {
    const member = await addMember();
    await addBooking(member, await addClass(await addInstructor()));
    await phone.signIn(member);
    await expect(phone.button('9 sessions left')).toBeVisible();

    await restartOfflineNextDay(phone);

    await expect(phone.button(/^Next class.*Tower/)).toBeVisible();
  },
);

test(
  'the cached session count excludes a package that expired overnight',
  TEST_DETAILS,
  async ({ phone }) => {
    const member = await addMember();
    await addPackage(member, { totalSessions: 4, endDate: day(0) });
    await phone.signIn(member);
    await expect(phone.button('14 sessions left')).toBeVisible();

    await restartOfflineNextDay(phone);

    await expect(phone.button('10 sessions left')).toBeVisible();
  },
);
