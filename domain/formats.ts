import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import memoize from 'lodash/memoize';

import { inLanguage, type Language, type Localized } from './localized';
import { addDays, type CalendarDate, localNoon, mondayOf } from './time/calendar-date';
import { studioDate, studioTime } from './time/studio-time';

const DATE_PATTERNS = {
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  day: 'd',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  monthYear: 'LLLL yyyy',
  short: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  weekdayDay: { en: 'EEEE d', tr: 'd MMMM EEEE' },
  weekdayDayMonth: { en: 'EEEE, d MMMM', tr: 'd MMMM EEEE' },
  weekdayDayMonthShort: { en: 'EEE d MMM', tr: 'd MMM EEE' },
} satisfies Record<string, string | Localized>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formats {
  language: Language;
  number(value: number, maximumFractionDigits?: number): string;
  /** Whole lira are shown without kuruş. */
  money(kurus: number): string;
  date(date: CalendarDate, style: DateStyle): string;
  /** The day and the time of an instant, on the studio's clock. */
  dateTime(instant: Date, style: DateStyle): string;
  week(anyDay: CalendarDate): string;
  /** "in 9 hours", "2 days ago". */
  relative(instant: Date, now: Date): string;
  /** Studio content in this language, or else in the one it has. */
  content<T extends { length: number }>(content: Localized<T>): T;
}

/** Dates go through date-fns, because Hermes has only part of `Intl`. */
export const formatsFor: (language: Language) => Formats = memoize(
  (language: Language): Formats => {
    const locale = language === 'tr' ? tr : enGB;
    const upTo = memoize(
      (digits: number) => new Intl.NumberFormat(locale.code, { maximumFractionDigits: digits }),
    );
    const twoDecimals = new Intl.NumberFormat(locale.code, { minimumFractionDigits: 2 });

    const date: Formats['date'] = (day, style) => {
      const pattern = DATE_PATTERNS[style];
      return format(localNoon(day), typeof pattern === 'string' ? pattern : pattern[language], {
        locale,
      });
    };

    return {
      language,
      date,
      number: (value, digits = 1) => upTo(digits).format(value),
      money: (kurus) =>
        `${kurus < 0 ? '−' : ''}₺${(kurus % 100 === 0 ? upTo(0) : twoDecimals).format(Math.abs(kurus) / 100)}`,
      dateTime: (instant, style) => `${date(studioDate(instant), style)} ${studioTime(instant)}`,
      week(anyDay) {
        const monday = mondayOf(anyDay);
        const sunday = addDays(monday, 6);
        return monday.slice(0, 7) === sunday.slice(0, 7)
          ? `${date(monday, 'day')} – ${date(sunday, 'dayMonth')}`
          : `${date(monday, 'dayMonthShort')} – ${date(sunday, 'dayMonthShort')}`;
      },
      relative: (instant, now) => formatDistanceStrict(instant, now, { addSuffix: true, locale }),
      content: (content) => inLanguage(content, language),
    };
  },
);
