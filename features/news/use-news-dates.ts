import { useTranslation } from 'react-i18next';

import type { Publication, Survey } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { studioDate } from '@/domain/time/studio-time';
import { useDayName } from '@/localization/use-day-name';
import { useFormat } from '@/localization/use-format';
import { useNow } from '@/services/clock';

interface NewsDates {
  published(publication: Publication): string;
  closing(survey: Survey): string;
}

export function useNewsDates(): NewsDates {
  const { t } = useTranslation('news');
  const format = useFormat();
  const now = useNow();
  const dayName = useDayName(studioDate(now));
  const styleFor = (instant: Date): 'dayMonthShort' | 'short' =>
    instant.getFullYear() === now.getFullYear() ? 'dayMonthShort' : 'short';

  return {
    published: ({ publishedAt }) => dayName(studioDate(publishedAt), styleFor(publishedAt)),
    closing: ({ closesAt }) =>
      isOpen({ closesAt }, now)
        ? t('survey.closes', { when: format.dateTime(closesAt, styleFor(closesAt)) })
        : t('survey.closedOn', { when: format.date(studioDate(closesAt), styleFor(closesAt)) }),
  };
}
