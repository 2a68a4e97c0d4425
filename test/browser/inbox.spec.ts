import { studioInstant } from '@/domain/time/studio-time';
import { collection, writeAll } from '@/functions/src/core/store';

import { expect, test } from './support/test';
import { addNotifications, inboxOf } from '../support/news';
import { addUser, day, uniqueId } from '../support/people';

const BELL = 'Notifications and news';
const MARKED_BELL = `${BELL}, some unread`;

test('a message is raised once, marks the bell, and opens its subject @booking', async ({
  phone,
}) => {
  const member = await addUser('member', { newsOptIn: false });
  const toast = phone.role('status');
  await phone.signIn(member);
  await expect(phone.button(BELL)).toBeVisible();

  await addNotifications(member, ['Unwanted news'], { topic: 'news', link: '/news/grip-socks' });
  await expect(phone.button(MARKED_BELL)).toBeVisible();
  expect(await toast.count()).toBe(0);

  await addNotifications(member, ['Request declined'], { link: '/calendar?view=requests' });
  await expect(toast).toContainText('Request declined');
  await phone.page.reload();
  await phone.button(MARKED_BELL).click();
  await expect(phone.tab('Notifications · 2')).toBeVisible();
  expect(await toast.count()).toBe(0);

  await phone.button(/^Unread, Unwanted news/).click();
  await expect(phone.role('heading', 'Grip socks on the reformers')).toBeVisible();
  await phone.button('Back').click();
  await phone.button(/^Unread, Request declined/).click();
  await expect(phone.tab('Requests')).toHaveAttribute('aria-selected', 'true');

  await addNotifications(member, ['Your breakfast'], { link: '/news/breakfast' });
  await phone.button('Open').click();
  await expect(phone.role('heading', 'Thank you for a lovely breakfast')).toBeVisible();
  await phone.button('Back').click();
  await phone.tab('Home').click();
  await expect(phone.button(BELL)).toBeVisible();
});

test('a long inbox pages, and is marked read beyond what is loaded @booking', async ({ phone }) => {
  const instructor = await addUser('instructor');
  await addNotifications(
    instructor,
    Array.from({ length: 30 }, (_, index) => `Request ${index}`),
  );
  await phone.signIn(instructor);
  await phone.button(MARKED_BELL).click();
  await expect(phone.button(/^Unread, Request/)).toHaveCount(25);

  await phone.button('Mark all as read').click();
  await expect
    .poll(async () => (await inboxOf(instructor)).filter(({ read }) => !read))
    .toEqual([]);
  await phone.button('Show more').click();
  await expect(phone.button(/^Request \d/)).toHaveCount(30);
  await phone.button('Back').click();
  await expect(phone.button(BELL)).toBeVisible();
});

test('reminders come the evening before and ahead of the class, and not for a cancelled one @booking', async ({
  phone,
}) => {
  const member = await addUser();
  const seat = (title, time, freeUntil) => ({
    id: uniqueId('booking'),
    classId: uniqueId('class'),
    memberId: member.id,
    title,
    type: 'yoga',
    instructorName: 'Deniz Kaya',
    durationMin: 50,
    status: 'booked',
    startsAt: studioInstant(day(2), time),
    freeCancelUntil: studioInstant(day(2), freeUntil),
    createdAt: new Date(),
  });
  const [dropped, kept] = [
    seat('Lunch Yoga', '13:00', '01:00'),
    seat('Yin Yoga', '19:00', '07:00'),
  ];
  await writeAll('bookings', [dropped, kept]);
  const { page } = phone;
  const toast = phone.role('status');
  const skipTo = async (date, time) =>
    page.clock.fastForward(studioInstant(date, time) - (await page.evaluate(() => Date.now())));

  await page.clock.install();
  await phone.signIn(member);
  await expect(phone.text('Lunch Yoga')).toBeVisible();
  await collection('bookings').doc(dropped.id).update({ status: 'cancelled' });
  await expect(phone.text('Yin Yoga')).toBeVisible();

  await skipTo(day(1), '21:01');
  await expect(toast).toContainText(/Still coming to Yin Yoga\?.*cancel by \w+ 07:00/s);
  await skipTo(day(2), '11:01');
  await expect(phone.text(/^Today 19:00/)).toBeVisible();
  expect(await toast.count()).toBe(0);
  await skipTo(day(2), '17:01');
  await expect(toast).toContainText('Yin Yoga is coming up');
  await phone.button('Open').click();
  await expect(page).toHaveURL(`/classes/${kept.classId}`);
});
