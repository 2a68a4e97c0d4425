import type { Booking } from '@/domain/booking/records';
import { isWanted } from '@/domain/notifications/message';
import { auth } from '@/services/firebase/app';
import { readOnce } from '@/services/live/read-once';
import { restorePreferences, usePreferences } from '@/services/preferences';
import { notifier } from '@/services/push/notifier';
import { claimArrivals, newestUnread } from '@/services/push/unread';

import { reminderMessages } from './reminder-messages';

function readComingBookings(memberId: string): Promise<Booking[]> {
  return readOnce('bookings', {
    where: [
      ['memberId', '==', memberId],
      ['status', '==', 'booked'],
      ['startsAt', '>', new Date()],
    ],
    orderBy: ['startsAt', 'asc'],
    limit: 10,
  });
}

/** Does once what the open app does all the time: raises new messages, and plans the reminders again. */
export async function checkInbox(): Promise<void> {
  await Promise.all([auth.authStateReady(), restorePreferences()]);
  const id = auth.currentUser?.uid;
  if (!id) return notifier.clear();
  if ((await notifier.permission()) !== 'granted') return;

  const [profile] = await readOnce('users', { id });
  if (!profile) return notifier.clear();
  const [unread, bookings] = await Promise.all([
    readOnce('notifications', newestUnread(id)),
    profile.pushOptIn ? readComingBookings(id) : [],
  ]);

  for (const message of await claimArrivals(id, unread))
    if (isWanted(message, profile)) await notifier.show(message);
  await notifier.schedule(reminderMessages(bookings, usePreferences.getState().language));
}
