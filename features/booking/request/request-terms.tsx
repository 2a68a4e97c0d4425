import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import type { Opening } from '@/domain/booking/openings';
import { usualCancellationDeadline } from '@/domain/booking/sessions';
import { seatsLeft } from '@/domain/booking/states';
import { useNow } from '@/services/clock';

import { useClassWords } from '../use-class-words';

/** What the request costs, and until when it can be cancelled for free. */
export function RequestTerms({
  opening,
  sessionsLeft,
}: {
  opening: Opening | undefined;
  sessionsLeft: number;
}): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'request' });
  const words = useClassWords();
  const now = useNow();
  const session = opening?.session;
  const deadline = opening && usualCancellationDeadline(opening.startsAt);
  const sentences = [
    session && seatsLeft(session) === 0 && t('joinsLine', { place: session.line.length + 1 }),
    t('cost', { count: sessionsLeft }),
    deadline &&
      (deadline > now ? t('freeUntil', { when: words.onWeekday(deadline) }) : t('freeForAnHour')),
  ];
  return <Notice message={sentences.filter(Boolean).join(' ')} />;
}
