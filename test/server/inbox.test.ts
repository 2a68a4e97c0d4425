import { callAs } from '../support/emulators';
import { addNotifications, inboxOf } from '../support/news';
import { addUser, uniqueId } from '../support/people';

test('a message sent twice arrives once, and stays read', async () => {
  const [admin, member] = await Promise.all([addUser('admin'), addUser()]);
  const message = { id: uniqueId(), userId: member.id, title: 'Your scarf', body: 'It is here.' };
  await callAs(admin, 'sendNotification', message);
  await callAs(member, 'markInboxRead');
  await callAs(admin, 'sendNotification', message);
  expect(await inboxOf(member)).toMatchObject([{ ...message, read: true }]);
  await expect(callAs(admin, 'sendNotification', { ...message, userId: 'nobody' })).rejects.toThrow(
    'notFound',
  );
});

test("marking all as read covers a long inbox, and nobody else's", async () => {
  const [instructor, other] = await Promise.all([addUser('instructor'), addUser()]);
  await addNotifications(instructor, Array(410).fill('New request'));
  await addNotifications(other, ['Booked']);
  await callAs(instructor, 'markInboxRead');
  expect((await inboxOf(instructor)).filter(({ read }) => read)).toHaveLength(410);
  expect(await inboxOf(other)).toMatchObject([{ read: false }]);
});
