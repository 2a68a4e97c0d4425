import { formatsFor } from '@/domain/formats';
import { daysBetween, mondayOf } from '@/domain/time/calendar-date';

import { day } from '../../support/people';

export const dayLabel = (date) => formatsFor('en').date(date, 'weekdayDayMonth');

export async function turnToWeekOf(phone, date) {
  for (let weeks = daysBetween(mondayOf(day(0)), mondayOf(date)) / 7; weeks > 0; weeks--)
    await phone.button('Next week').click();
}

/** What the app has read, by collection, from its cache. Firestore bills an empty result as one read. */
export function documentsRead(phone) {
  return phone.page.evaluate(() => {
    const counts = {};
    for (const key of Object.keys(localStorage).filter((name) => name.includes('/live/'))) {
      const { source, records } = JSON.parse(localStorage[key]).json;
      counts[source.collection] = (counts[source.collection] ?? 0) + Math.max(1, records.length);
    }
    return counts;
  });
}
