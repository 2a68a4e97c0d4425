import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/primitives/badge';
import type { Tone } from '@/constants/tokens';
import type { AppointmentRequest, Booking, ClassSession } from '@/domain/booking/records';
import { placeInLine, requestState, type RequestState, seatsLeft } from '@/domain/booking/states';
import { daysBetween } from '@/domain/time/calendar-date';
import { studioDate, studioTime } from '@/domain/time/studio-time';
import { useDayName } from '@/localization/use-day-name';
import { useFormat } from '@/localization/use-format';
import { useNow, useStudioToday } from '@/services/clock';

type Status = Booking['status'] | RequestState | 'lateCancelled';

const STATUS_TONES: Partial<Record<Status, Tone>> = {
  booked: 'brand',
  approved: 'brand',
  pending: 'amber',
  lateCancelled: 'clay',
  absent: 'danger',
  declined: 'danger',
};

export interface ClassWords {
  title(facts: { title: string }): string;
  /** "Today 19:00", "Fri 15 Jan 10:00". */
  when(instant: Date): string;
  /** For the middle of a sentence: "Friday 10:00", with the date if that is over a week away. */
  onWeekday(instant: Date): string;
  bookingBadge(booking: Booking): BadgeProps;
  /** Given its class, a request that waits for a seat shows its place in line. */
  requestBadge(request: AppointmentRequest, session?: ClassSession | null): BadgeProps;
  seatsBadge(session: ClassSession): BadgeProps;
}

/** How classes, bookings and requests are named, the same on every screen. */
export function useClassWords(): ClassWords {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const now = useNow();
  const today = useStudioToday();
  const dayName = useDayName(today);
  const badge = (status: Status): BadgeProps => ({
    label: t(`status.${status}`),
    tone: STATUS_TONES[status] ?? 'muted',
  });

  return {
    title: ({ title }) => title || t('privateSession'),
    when: (instant) =>
      `${dayName(studioDate(instant), 'weekdayDayMonthShort')} ${studioTime(instant)}`,
    onWeekday: (instant) =>
      format.dateTime(
        instant,
        daysBetween(today, studioDate(instant)) < 7 ? 'weekday' : 'weekdayDayMonthShort',
      ),
    bookingBadge: ({ status, charged }) =>
      badge(status === 'cancelled' && charged ? 'lateCancelled' : status),
    requestBadge(request, session) {
      const state = requestState(request, now);
      const place = state === 'pending' && session ? placeInLine(session, request.id) : undefined;
      return place ? { label: t('inLine', { place }), tone: 'amber' } : badge(state);
    },
    seatsBadge: (session) =>
      seatsLeft(session) > 0
        ? { label: t('seatsLeft', { count: seatsLeft(session) }), tone: 'water' }
        : { label: t('full'), tone: 'muted' },
  };
}
