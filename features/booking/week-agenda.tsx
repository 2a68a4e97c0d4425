import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loaded } from '@/components/patterns/loaded';
import { useReveal } from '@/components/patterns/scroll-area';
import { WeekPager } from '@/components/patterns/week-pager';
import { WeekStrip } from '@/components/patterns/week-strip';
import { Text } from '@/components/primitives/text';
import { type CalendarDate, mondayOf, weekOf } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';
import { useDayName } from '@/localization/use-day-name';
import { useStudioToday } from '@/services/clock';
import type { Live } from '@/services/live/live';

import { StudioTimeNote } from './studio-time-note';

export interface DayChoice {
  date: CalendarDate;
  /** Whether the user tapped this day, rather than arriving on it. */
  tapped: boolean;
  choose: (date: CalendarDate, tapped: boolean) => void;
}

/** Follows today, past midnight too, until the user goes elsewhere. */
export function useDayChoice(): DayChoice {
  const today = useStudioToday();
  const [chosen, setChosen] = useState<{ date: CalendarDate; tapped: boolean }>();
  return {
    ...(chosen ?? { date: today, tapped: false }),
    choose: (date, tapped) =>
      setChosen(!tapped && date === mondayOf(today) ? undefined : { date, tapped }),
  };
}

function DayGroup({
  date,
  sought,
  children,
}: PropsWithChildren<{ date: CalendarDate; sought: boolean }>): ReactElement {
  const today = useStudioToday();
  const dayName = useDayName(today);
  const view = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (sought) reveal(view.current);
  }, [sought, reveal]);
  return (
    <View ref={view} collapsable={false} className="gap-2.5">
      <Text variant="label" role="heading" color={date === today ? 'brand' : 'muted'}>
        {dayName(date, 'weekdayDay')}
      </Text>
      {children}
    </View>
  );
}

interface WeekAgendaProps<Item> {
  day: DayChoice;
  items: Live<Item[]>;
  /** List the whole week, or the chosen day alone. */
  show: 'week' | 'day';
  renderItem: (item: Item) => ReactElement;
  /** A line above a day's items, such as "closed". A day that has one is listed though empty. */
  noteFor?: (date: CalendarDate) => ReactNode;
  /** In place of a list with nothing in it. */
  empty: ReactNode;
}

export function WeekAgenda<Item extends { id: string; startsAt: Date }>(
  props: WeekAgendaProps<Item>,
): ReactElement {
  const { day, items, show, noteFor } = props;
  const { t } = useTranslation('booking');
  const today = useStudioToday();
  const byDate = groupBy(sortBy(items.data, 'startsAt'), (item) => studioDate(item.startsAt));
  const candidates = show === 'week' ? weekOf(day.date) : [day.date];
  const hasContent = (date: CalendarDate): boolean => Boolean(byDate[date] ?? noteFor?.(date));
  const isSought = (date: CalendarDate): boolean =>
    show === 'week' && day.tapped && date === day.date;

  const dayGroup = (date: CalendarDate): ReactElement => (
    <DayGroup key={date} date={date} sought={isSought(date)}>
      {noteFor?.(date)}
      {byDate[date]?.map((item) => (
        <Fragment key={item.id}>{props.renderItem(item)}</Fragment>
      ))}
      {!hasContent(date) && <Text color="muted">{t('calendar.freeDay')}</Text>}
    </DayGroup>
  );

  return (
    <WeekPager week={day.date} today={today} onChange={(monday) => day.choose(monday, false)}>
      <WeekStrip
        week={day.date}
        selected={day.date}
        today={today}
        busyDates={Object.keys(byDate)}
        onSelect={(date) => day.choose(date, true)}
      />
      <StudioTimeNote />
      <Loaded live={items}>
        {() =>
          candidates.some(hasContent)
            ? candidates.filter((date) => hasContent(date) || isSought(date)).map(dayGroup)
            : props.empty
        }
      </Loaded>
    </WeekPager>
  );
}
