import { useEffect, useEffectEvent } from 'react';

import type { PushMessage } from '@/domain/notifications/message';
import { useFormat } from '@/localization/use-format';
import { notifier } from '@/services/push/notifier';
import { useNotificationPermission, useOfferOnPhone } from '@/services/push/permission';
import { useProfile } from '@/services/session/profile';

import { reminderMessages } from './reminder-messages';
import { useUpcomingBookings } from '../booking/use-bookings';

/** Keeps the reminders on the device in step with the bookings, the switch and the language. */
export function useClassReminders(raise: (reminder: PushMessage) => unknown): void {
  const { pushOptIn } = useProfile();
  const { language } = useFormat();
  const permission = useNotificationPermission();
  const bookings = useUpcomingBookings().data;
  const onDue = useEffectEvent(raise);

  useOfferOnPhone(pushOptIn && Boolean(bookings?.length));
  useEffect(() => {
    const remindOf = pushOptIn ? bookings : [];
    // Until the bookings are known, the last plan stands.
    if (!remindOf) return;
    notifier
      .schedule(reminderMessages(remindOf, language), (due) => onDue(due))
      .catch(console.warn);
  }, [bookings, pushOptIn, language, permission]);
}
