import { mdiCalendarBlankOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { addDays, mondayOf } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';
import { combineLive, mapLive } from '@/services/live/live';

import { AgendaCard } from './agenda-card';
import { usePendingRequests, useWeekBookings } from './use-bookings';
import { useClassWords } from './use-class-words';
import { type DayChoice, WeekAgenda } from './week-agenda';

export function MyWeek({
  day,
  onShow,
}: {
  day: DayChoice;
  onShow: (view: 'timetable' | 'requests') => void;
}): ReactElement {
  const { t } = useTranslation('booking');
  const { navigate } = useNavigation();
  const words = useClassWords();
  const week = combineLive({ bookings: useWeekBookings(day.date), requests: usePendingRequests() });
  // Read ahead, so that the next swipe finds its week in the cache, offline too.
  useWeekBookings(addDays(day.date, 7));

  const items = mapLive(week, ({ bookings, requests }) => [
    ...bookings.map((booking) => ({ ...booking, badge: words.bookingBadge(booking) })),
    ...requests
      .filter(({ preferredStart }) => mondayOf(studioDate(preferredStart)) === mondayOf(day.date))
      .map((request) => ({
        ...request,
        startsAt: request.preferredStart,
        badge: words.requestBadge(request),
      })),
  ]);

  return (
    <WeekAgenda
      day={day}
      show="week"
      items={items}
      renderItem={({ classId, badge, ...facts }) => (
        <AgendaCard
          facts={facts}
          badges={[badge]}
          onPress={() => (classId ? navigate('ClassDetail', { classId }) : onShow('requests'))}
        />
      )}
      empty={
        <EmptyState
          icon={mdiCalendarBlankOutline}
          title={t('calendar.emptyWeek')}
          hint={t('calendar.emptyWeekHint')}
          action={{ label: t('calendar.seeTimetable'), onPress: () => onShow('timetable') }}
        />
      }
    />
  );
}
