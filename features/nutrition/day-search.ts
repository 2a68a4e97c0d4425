import type { CalendarDate } from '@/domain/time/calendar-date';
import type { Search } from '@/services/live/source';

export function daySearch(memberId: string, date: CalendarDate): Search<'memberId' | 'date'> {
  return {
    where: [
      ['memberId', '==', memberId],
      ['date', '==', date],
    ],
  };
}
