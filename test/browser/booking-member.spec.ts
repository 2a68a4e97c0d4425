import { readFile } from 'node:fs/promises';

import omit from 'lodash/omit';
import sum from 'lodash/sum';

import { LOGINS } from '@/dev/logins';
import { HOUR_MS } from '@/domain/time/calendar-date';
import { studioInstant } from '@/domain/time/studio-time';

import { addUser, day, uniqueId } from '../support/people';
import {
  addBooking,
  addClass,
  addInstructor,
  addMember,
  addRequest,
  arrange,
  sessionsUsedBy,
} from '../support/schedule';
import { dayLabel, documentsRead, turnToWeekOf } from './support/calendar';
import { expect, test } from './support/test';

const tag = { tag: '@booking' };

test(
  'acceptance 3: a member with 10 sessions and 3 used sees 7 on Home, and can see why',
  tag,
  async ({ phone }) => {
    await phone.signIn(LOGINS.member);
    await phone.button('7 sessions left').click();
    await expect(phone.text('3 of 10 used')).toBeVisible();
    await expect(phone.text(/^Valid until /)).toBeVisible();
    await expect(phone.text('−1')).toHaveCount(3);
  },
);

test(
  'acceptance 4: with no sessions left, Submit is disabled with an explanation',
  tag,
  async ({ phone }) => {
    await phone.signIn(LOGINS.empty);
    await phone.button('Request appointment').click();
    const sheet = phone.role('dialog', 'Request appointment');
    await expect(sheet).toContainText(
      'You have no sessions left, so you cannot request an appointment',
    );
    await expect(phone.button('Send request')).toBeDisabled();
    await expect(sheet.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
  },
);

test(
  'acceptance 5: a request in three taps, once approved, shows in the member’s week with a notification',
  tag,
  async ({ phone, openPhone }) => {
    const instructor = await addInstructor('Zehra Ünal', { daysOff: [day(0), day(1)] });
    const member = await addMember('Ada Yalçın');
    await addBooking(
      member,
      await addClass(instructor, { startsAt: studioInstant(day(-10), '19:00') }),
    );
    await phone.signIn(member);

    await phone.button('Request appointment').click();
    await expect(phone.role('radio', 'Zehra Ünal')).toBeChecked();
    await expect(phone.role('radio', dayLabel(day(2)))).toBeChecked();
    await phone.role('radio', '10:00').click();
    await expect(
      phone.text(/Uses 1 of your 9 sessions once approved\. Free to cancel until \w+ 22:00/),
    ).toBeVisible();
    await phone.button(/^Request \w+ 10:00$/).click();

    await phone.tab('Calendar').click();
    await turnToWeekOf(phone, day(2));
    await expect(
      phone.button(/10:00, Private session, Reformer · Zehra Ünal, Pending/),
    ).toBeVisible();

    const hers = await openPhone();
    await hers.signIn(instructor, '/requests');
    await expect(hers.role('group', 'Ada Yalçın')).toContainText('9 left');
    await hers.button('Approve').click();

    await expect(phone.page.getByRole('status')).toContainText('Your request is approved');
    await expect(phone.button(/10:00, Private session, .*, Booked/)).toBeVisible();
    await expect(phone.button('8 sessions left')).toBeVisible();
    await expect(hers.text('No requests waiting')).toBeVisible();
  },
);

test('acceptance 12: without WhatsApp, its button opens the chat in the browser', async ({
  phone,
}) => {
  await phone.signIn(LOGINS.member);
  await phone.page
    .context()
    .route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
  const opened = phone.page.context().waitForEvent('page');
  await phone.button('WhatsApp').click();
  await expect(await opened).toHaveURL('https://wa.me/905320000000');
  await expect(phone.button('7 sessions left')).toBeVisible();
});

test(
  'a member finds a full class in the timetable, waits in line, and withdraws',
  tag,
  async ({ phone }) => {
    const instructor = await addInstructor('Aslı Eren');
    const session = await addClass(instructor, { capacity: 1 });
    await addBooking(await addMember(), session);
    await addRequest(await addMember(), { classId: session.id });
    await phone.signIn(await addMember(), '/calendar?view=timetable');
    await turnToWeekOf(phone, day(3));

    await phone.role('checkbox', 'Aslı Eren').click();
    await phone.role('checkbox', 'Yoga').click();
    await expect(phone.text('No classes to come this week')).toBeVisible();
    await phone.role('checkbox', 'Pilates').click();
    await phone.button('19:00, Tower, Pilates · Aslı Eren, Full').click();
    await phone.button('Wait in line').click();
    await expect(phone.text(/you would be no\. 2 in line/)).toBeVisible();
    await phone.button(/^Request \w+ 19:00$/).click();
    await expect(phone.button('Withdraw request')).toBeVisible();

    await phone.button('Back').click();
    await phone.tab('Requests · 1').click();
    await expect(phone.text('No. 2 in line')).toBeVisible();
    await phone.button('Withdraw request').click();
    await phone.page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Withdraw request' })
      .click();
    await expect(phone.text('Withdrawn')).toBeVisible();
  },
);

test(
  'a booked class goes into a calendar, repeats next week, and says what cancelling costs',
  tag,
  async ({ phone }) => {
    const instructor = await addInstructor();
    const member = await addMember('Ada Yalçın', { totalSessions: 4 });
    const later = await addClass(instructor, { weeks: 2 });
    const soon = await addClass(instructor, {
      title: 'Barre',
      startsAt: new Date(Date.now() + 3 * HOUR_MS),
    });
    for (const session of [later, soon]) await addBooking(member, session);
    await phone.signIn(member, `/classes/${later.id}`);

    const download = phone.page.waitForEvent('download');
    await phone.button('Add to my calendar').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      `DTSTART:${day(3).replaceAll('-', '')}T160000Z`,
    );

    await phone.button('Same time next week').click();
    await expect(phone.role('radio', dayLabel(day(10)))).toBeChecked();
    await phone.button(/^Request .* 19:00$/).click();
    await expect(phone.text('Request sent to Nil Tekin.')).toBeVisible();

    const question = phone.page.getByRole('alertdialog');
    await phone.button('Cancel booking').click();
    await expect(question).toContainText('Your session goes back to your package');
    await question.getByRole('button', { name: 'Cancel booking' }).click();
    await expect(phone.text('Cancelled. Your session is back.')).toBeVisible();

    await phone.button('Back').click();
    await phone.button(/^Next class.*Barre/).click();
    await phone.button('Cancel booking').click();
    await expect(question).toContainText('the session does not come back');
    await phone.button('Cancel and lose the session').click();
    await expect(phone.text('Cancelled late')).toBeVisible();
    expect(await sessionsUsedBy(member)).toBe(1);
  },
);

test(
  'Home says when few sessions are left, and when they are about to expire',
  tag,
  async ({ phone }) => {
    await phone.signIn(await addMember('Ada Yalçın', { usedSessions: 8, endDate: day(5) }));
    await expect(phone.text(/^2 sessions expire after .* Only 2 sessions left/)).toBeVisible();
  },
);

test(
  'offline, Home and Calendar open from the cache after a restart, and a request keeps its note',
  tag,
  async ({ phone }) => {
    const member = await addMember();
    await addBooking(
      member,
      await addClass(await addInstructor('Oya Sarı', { daysOff: [day(0)] })),
    );
    await phone.signIn(member);
    await phone.tab('Calendar').click();
    await phone.button('Request appointment').click();
    await expect(phone.role('radio', '11:00')).toBeVisible();
    await phone.button('Close').click();

    await phone.restartOffline();
    await turnToWeekOf(phone, day(3));
    await expect(phone.button(/19:00, Tower, .*Booked/)).toBeVisible();
    await expect(phone.text(/You're offline · Last updated/)).toBeVisible();
    await phone.tab('Home').click();
    await expect(phone.button('9 sessions left')).toBeVisible();

    await phone.button('Request appointment').click();
    await phone.role('radio', '11:00').click();
    await phone.field('Note for Oya (optional)').fill('Sol dizim ağrıyor');
    await phone.button(/^Request \w+ 11:00$/).click();
    await expect(phone.page.getByRole('alert')).toContainText("You're offline");
    await expect(phone.field('Note for Oya (optional)')).toHaveValue('Sol dizim ağrıyor');

    await phone.goOnline();
    await phone.button(/^Request \w+ 11:00$/).click();
    await expect(phone.text('Request sent to Oya Sarı.')).toBeVisible();
  },
);

test(
  'a phone in Berlin shows 19:00 on both sides of its clock change, a swipe apart',
  tag,
  async ({ openPhone }) => {
    const member = await addMember('Ada Yalçın', {
      startDate: '2027-01-01',
      endDate: '2099-01-01',
    });
    const first = await addClass(await addInstructor(), {
      startsAt: studioInstant('2027-03-23', '19:00'),
      weeks: 2,
    });
    const weekly = { weeklyBookingId: uniqueId(), memberId: member.id, classId: first.id };
    await arrange(await addUser('admin'), 'bookWeekly', weekly, studioInstant('2027-01-01'));

    const phone = await openPhone({ timezoneId: 'Europe/Berlin' });
    await phone.page.clock.install({ time: studioInstant('2027-03-22', '12:00') });
    await phone.signIn(member, '/calendar');
    await expect(phone.text('Times are in studio time (Türkiye).')).toBeVisible();
    await expect(phone.button(/^19:00, Tower/)).toBeVisible();

    await phone.page.mouse.move(320, 560);
    await phone.page.mouse.down();
    await phone.page.mouse.move(60, 565, { steps: 12 });
    await phone.page.mouse.up();
    await expect(phone.text('Tuesday 30')).toBeVisible();
    await expect(phone.button(/^19:00, Tower/)).toBeVisible();
  },
);

test(
  'with a year of classes behind and ahead, Home reads at most 30 documents and the week 20',
  tag,
  async ({ openPhone }) => {
    const member = await addMember('Ada Yalçın', {
      totalSessions: 200,
      startDate: day(-400),
      endDate: day(400),
    });
    const [admin, instructor] = [await addUser('admin'), await addInstructor()];
    for (const firstDay of [-365, 1]) {
      const { id: classId } = await addClass(instructor, {
        startsAt: studioInstant(day(firstDay), '07:00'),
        weeks: 52,
      });
      await arrange(
        admin,
        'bookWeekly',
        { weeklyBookingId: uniqueId(), memberId: member.id, classId },
        studioInstant(day(-400)),
      );
    }

    for (const [path, most] of [
      ['/', 30],
      ['/calendar', 20],
    ]) {
      const phone = await openPhone();
      await phone.signIn(member, path);
      await expect(phone.button(/sessions left$/)).toBeVisible();
      await phone.page.waitForTimeout(1000);
      const read = sum(Object.values(omit(await documentsRead(phone), 'meals', 'waterEntries')));
      expect(read).toBeGreaterThan(5);
      expect(read).toBeLessThanOrEqual(most);
    }
  },
);
