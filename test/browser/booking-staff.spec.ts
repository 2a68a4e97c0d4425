import { LOGINS } from '@/dev/logins';
import { formatsFor } from '@/domain/formats';
import { HOUR_MS } from '@/domain/time/calendar-date';
import { studioInstant, studioTime } from '@/domain/time/studio-time';
import { collection, readAll } from '@/functions/src/core/store';

import { mailTo } from '../support/emulators';
import { day } from '../support/people';
import {
  addBooking,
  addClass,
  addInstructor,
  addMember,
  addRequest,
  arrange,
  sessionsUsedBy,
} from '../support/schedule';
import { dayLabel, turnToWeekOf } from './support/calendar';
import { expect, test } from './support/test';

const tag = { tag: '@booking' };
const inSheet = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true });

test(
  'when a seat frees, the instructor is told and answers the line in order',
  tag,
  async ({ phone, openPhone }) => {
    const instructor = await addInstructor();
    const session = await addClass(instructor, { capacity: 1 });
    const [holder, first, second] = [
      await addMember('Ada Yalçın'),
      await addMember('Yağmur Er'),
      await addMember('Berk Acar'),
    ];
    const bookingId = await addBooking(holder, session);
    for (const member of [first, second]) await addRequest(member, { classId: session.id });

    phone.expectError(/status of 400/);
    await phone.signIn(instructor, `/classes/${session.id}`);
    await expect(phone.page.getByRole('group')).toContainText([
      /Ada Yalçın/,
      /Yağmur Er.*No\. 1 in line/s,
      /Berk Acar.*No\. 2 in line/s,
    ]);
    await phone.button('Approve').first().click();
    await expect(phone.page.getByRole('alert')).toHaveText('No sessions or seats');

    await arrange(holder, 'cancelBooking', { bookingId, acceptCharge: false });
    await expect(phone.page.getByRole('status')).toContainText('A seat is free');
    await phone.button('Approve').first().click();
    await expect(phone.role('group', 'Yağmur Er').filter({ hasText: 'Booked' })).toBeVisible();

    await phone.role('group', 'Berk Acar').getByRole('button', { name: 'Decline' }).click();
    await phone.button('Decline request').click();
    await expect(phone.text('This is required.')).toBeVisible();
    await phone.field('Reason').fill('The class is full this week');
    await phone.button('Decline request').click();

    const his = await openPhone();
    await his.signIn(second, '/calendar?view=requests');
    await expect(his.text('Declined')).toBeVisible();
    await expect(his.text('The class is full this week')).toBeVisible();
  },
);

test(
  'an instructor takes attendance, corrects it, adds a walk-in and cancels a class',
  tag,
  async ({ phone }) => {
    const instructor = await addInstructor();
    const [past, coming] = [
      await addClass(instructor, { startsAt: studioInstant(day(-1), '19:00') }),
      await addClass(instructor),
    ];
    const [ada, berk, walkIn] = [
      await addMember('Ada Yalçın'),
      await addMember('Berk Acar'),
      await addMember('Çağıl Ünsal'),
    ];
    for (const member of [ada, berk]) await addBooking(member, past);
    await addBooking(ada, coming);
    const mark = (name, status) =>
      phone.role('group', name).getByRole('checkbox', { name: status });

    await phone.signIn(instructor, `/classes/${past.id}`);
    await phone.button('All attended').click();
    await expect(mark('Berk Acar', 'Attended')).toBeChecked();
    await mark('Berk Acar', 'Absent').click();
    await expect(mark('Berk Acar', 'Absent')).toBeChecked();

    await phone.button('Add a walk-in').click();
    await phone.field('Search by name').fill('CAGIL');
    await phone.button('Çağıl Ünsal').click();
    await phone.button('Add').click();
    await expect(mark('Çağıl Ünsal', 'Attended')).toBeChecked();

    await phone.page.goto(`/classes/${coming.id}`);
    await phone.button('Cancel class').click();
    await phone.field('Reason (optional)').fill('I have flu');
    await inSheet(phone, 'Cancel class').click();
    await expect(phone.text('Cancellations')).toBeVisible();
    expect(await Promise.all([ada, berk, walkIn].map(sessionsUsedBy))).toEqual([1, 1, 1]);
    await expect.poll(async () => JSON.stringify(await mailTo(ada.email))).toContain('I have flu');
  },
);

test(
  'working hours and days off drive the free times that a member sees',
  tag,
  async ({ phone, openPhone }) => {
    const instructor = await addInstructor('Yeliz Kurt', { workingHours: [] });
    const member = await addMember();
    await addBooking(
      member,
      await addClass(instructor, { startsAt: studioInstant(day(-10), '19:00') }),
    );
    const weekday = formatsFor('en').date(day(1), 'weekday');

    await phone.signIn(instructor);
    await phone.button('Set hours').click();
    await phone.button(`Add hours on ${weekday}`).click();
    await phone.field(`${weekday}: from`).fill('18:30');
    await phone.button('Save').click();
    await expect(phone.text('Must be after the start.')).toBeVisible();
    await phone.field(`${weekday}: until`).fill('20:30');
    await phone.button('Save').click();

    const hers = await openPhone();
    await hers.signIn(member);
    await hers.button('Request appointment').click();
    await expect(hers.role('radiogroup', 'Free times').getByRole('radio')).toHaveText([
      '18:30',
      '19:30',
    ]);
    await hers.role('radio', dayLabel(day(1))).click();

    await phone.button('Working hours').click();
    await turnToWeekOf(phone, day(1));
    await phone.role('checkbox', dayLabel(day(1))).click();
    await phone.button('Save').click();
    await expect(hers.text(/^No free times on this day/)).toBeVisible();
  },
);

test(
  'an admin makes a weekly series, edits it, sets a substitute, closes a day and ends it',
  tag,
  async ({ phone }) => {
    await addInstructor('Tuna Bora');
    await addInstructor('Alev Ok');
    const weeks = async () =>
      (await readAll(collection('classSessions').where('title', '==', 'Sunrise Barre')))
        .filter(({ status }) => status === 'scheduled')
        .sort((a, b) => a.startsAt - b.startsAt)
        .map(({ startsAt, instructorName }) => `${studioTime(startsAt)} ${instructorName}`);

    await phone.signIn(LOGINS.admin, '/schedule');
    await turnToWeekOf(phone, day(35));
    await phone.role('radio', dayLabel(day(35))).click();
    await phone.button('Add class').click();
    await phone.field('Class name').fill('Sunrise Barre');
    await phone.role('radio', 'Tuna Bora').click();
    await phone.field('Start time').fill('06:00');
    await phone.role('radio', 'Every week').click();
    await phone.field('Number of weeks').fill('3');
    await phone.button('Save').click();

    await phone.button('Next week').click();
    await phone.role('radio', dayLabel(day(42))).click();
    await phone.button(/Sunrise Barre/).click();
    await phone.button('Edit class').click();
    await phone.field('Start time').fill('06:30');
    await phone.role('radio', 'This and following').click();
    await phone.button('Save').click();
    await phone.button('Set a substitute').click();
    await phone.role('radio', 'Alev Ok').click();
    await phone.button('Save').click();
    await expect.poll(weeks).toEqual(['06:00 Tuna Bora', '06:30 Alev Ok', '06:30 Tuna Bora']);

    await phone.button('Cancel class').click();
    await phone.role('radio', 'This and following').click();
    await inSheet(phone, 'Cancel class').click();
    await expect.poll(weeks).toEqual(['06:00 Tuna Bora']);

    await phone.button('Back').click();
    await phone.button('Previous week').click();
    await phone.role('radio', dayLabel(day(35))).click();
    await phone.button('Close the studio on this day').click();
    await phone.field('Reason, shown to members').fill('Bayram');
    await phone.button('Close the studio').click();
    await expect(phone.text('The studio is closed: Bayram')).toBeVisible();
    expect(await weeks()).toEqual([]);

    await phone.button('Reopen').click();
    await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Reopen' }).click();
    await expect(phone.button('Close the studio on this day')).toBeVisible();
  },
);

test(
  'an admin books a member every week with a preview, keeps the capacity up, and ends it',
  tag,
  async ({ phone }) => {
    const first = await addClass(await addInstructor(), {
      title: 'Cadillac',
      weeks: 5,
      capacity: 2,
    });
    const fullWeek = { id: `${first.id}-${day(10)}` };
    for (const other of [await addMember(), await addMember()]) await addBooking(other, fullWeek);
    const member = await addMember('Ada Yalçın', { totalSessions: 2 });

    phone.expectError(/status of 400/);
    await phone.signIn(LOGINS.admin, `/members/${member.id}/bookings`);
    await phone.button('Book a class').click();
    await turnToWeekOf(phone, day(3));
    await phone.button(/Cadillac/).click();
    await phone.tab('Every week').click();
    await expect(phone.text('The class is full.')).toBeVisible();
    await expect(phone.text('There is no session left.')).toBeVisible();
    expect(await sessionsUsedBy(member)).toBe(0);

    await phone.button('Book 2 classes').click();
    await expect(phone.button(/^Cadillac, .*Booked$/)).toHaveCount(2);
    await phone.button('End').click();
    await phone.button('End weekly booking').click();
    await expect(phone.button(/^Cadillac, .*Cancelled$/)).toHaveCount(2);
    expect(await sessionsUsedBy(member)).toBe(0);

    await phone.page.goto(`/schedule/class?classId=${fullWeek.id}`);
    await phone.field('Capacity').fill('1');
    await phone.button('Save').click();
    await expect(phone.page.getByRole('alert')).toContainText('Capacity cannot go below that');
  },
);

test(
  'an admin answers any request, waives a late cancellation and corrects a count',
  tag,
  async ({ phone }) => {
    const instructor = await addInstructor();
    const member = await addMember('Leyla Tunç');
    const soon = await addClass(instructor, { startsAt: new Date(Date.now() + 3 * HOUR_MS) });
    await arrange(member, 'cancelBooking', {
      bookingId: await addBooking(member, soon),
      acceptCharge: true,
    });
    await addRequest(member, {
      instructorId: instructor.id,
      startsAt: studioInstant(day(2), '10:00'),
    });

    await phone.signIn(LOGINS.admin, '/requests');
    await phone.role('group', 'Leyla Tunç').getByRole('button', { name: 'Approve' }).click();
    await expect(phone.text('Leyla Tunç is booked.')).toBeVisible();

    await phone.page.goto(`/classes/${soon.id}`);
    await phone.button('Options for Leyla Tunç').click();
    await phone.button('Return the session').click();
    await phone.field('Reason').fill('Her child was ill');
    await phone.button('Return the session').click();
    await expect(phone.text('9 left')).toBeVisible();

    await phone.page.goto(`/members/${member.id}/sessions`);
    await phone.button('Correct the count').click();
    await phone.button('Decrease Sessions left').click();
    await phone.field('Reason').fill('Came on Sunday');
    await phone.button('Save').click();
    await expect(phone.text('8 sessions left')).toBeVisible();
    await expect(phone.text(/Her child was ill/)).toBeVisible();
    await expect(phone.text(/“Came on Sunday”/)).toBeVisible();
  },
);
