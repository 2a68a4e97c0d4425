import { useTranslation } from 'react-i18next';

import type { DateStyle } from '@/domain/formats';
import { type CalendarDate, daysBetween } from '@/domain/time/calendar-date';

import { useFormat } from './use-format';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Says "Yesterday", "Today" or "Tomorrow" where it can, and else the date in the given style. */
export function useDayName(today: CalendarDate): (date: CalendarDate, style: DateStyle) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (date, style) => {
    const near = NEAR_DAYS[daysBetween(today, date) + 1];
    return near ? t(near) : format.date(date, style);
  };
}
