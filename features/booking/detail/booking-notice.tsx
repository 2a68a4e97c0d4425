import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import type { Booking } from '@/domain/booking/records';
import { cancelsForFree } from '@/domain/booking/sessions';
import { useNow } from '@/services/clock';

import { useClassWords } from '../use-class-words';

/** What cancelling would cost, or what it did. */
export function BookingNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('booking');
  const words = useClassWords();
  const now = useNow();

  if (booking.cancelledBy === 'studio') return <Notice message={t('detail.cancelledByStudio')} />;
  if (booking.cancelledBy === 'member')
    return (
      <Notice message={t(booking.charged ? 'detail.sessionKept' : 'detail.sessionReturned')} />
    );
  if (booking.status !== 'booked' || booking.startsAt <= now) return null;
  if (!cancelsForFree(booking, now))
    return <Notice tone="amber" message={t('detail.lateWarning')} />;
  return (
    <Notice
      tone="brand"
      message={t('request.freeUntil', { when: words.onWeekday(booking.freeCancelUntil) })}
    />
  );
}
