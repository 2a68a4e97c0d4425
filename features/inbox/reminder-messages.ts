import type { Booking } from '@/domain/booking/records';
import { formatsFor } from '@/domain/formats';
import type { Language } from '@/domain/localized';
import type { ScheduledMessage } from '@/domain/notifications/message';
import { planReminders } from '@/domain/notifications/reminders';
import { deviceShowsStudioTime } from '@/domain/time/studio-time';
import { i18n } from '@/localization/i18n';

/** They name the weekday: "tomorrow" would be wrong for one that is read the next morning. */
export function reminderMessages(bookings: Booking[], language: Language): ScheduledMessage[] {
  const t = i18n.getFixedT(language, ['inbox', 'booking']);
  const spell = (instant: Date): string => {
    const when = formatsFor(language).dateTime(instant, 'weekday');
    return deviceShowsStudioTime(instant) ? when : t('reminder.studioTime', { when });
  };

  return planReminders(bookings, new Date()).map(({ kind, at, deadline, booking }) => {
    const values = {
      title: booking.title || t('booking:privateSession'),
      instructor: booking.instructorName,
      starts: spell(booking.startsAt),
      deadline: spell(deadline),
    };
    return {
      id: `${kind}-${booking.id}`,
      at,
      topic: 'classes',
      title: t(`reminder.${kind}.title`, values),
      body: t(`reminder.${kind}.body`, values),
      link: `/classes/${booking.classId}`,
    };
  });
}
