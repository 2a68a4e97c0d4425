import { mdiCalendarSearch } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import type { BadgeProps } from '@/components/primitives/badge';
import type { ClassSession } from '@/domain/booking/records';
import { holdsSeat } from '@/domain/booking/states';
import { useNow } from '@/services/clock';
import { mapLive } from '@/services/live/live';

import { AgendaCard } from './agenda-card';
import { type ClassFilter, ClassFilters, matchesFilter } from './class-filters';
import { ClosedNotice } from './closed-notice';
import { usePendingRequests, useWeekBookings } from './use-bookings';
import { useClassWords } from './use-class-words';
import { useClosures, useWeekClasses } from './use-timetable';
import { type DayChoice, WeekAgenda } from './week-agenda';

/** The studio's classes that are still to come in a week. */
export function Timetable({ day }: { day: DayChoice }): ReactElement {
  const { t } = useTranslation('booking');
  const { navigate } = useNavigation();
  const words = useClassWords();
  const now = useNow();
  const [filter, setFilter] = useState<ClassFilter>({});
  const classes = useWeekClasses(day.date, ['isPrivate', '==', false]);
  const bookings = useWeekBookings(day.date).data?.filter(holdsSeat);
  const requests = usePendingRequests().data;
  const closures = useClosures().data;

  const badgeFor = (session: ClassSession): BadgeProps => {
    const booking = bookings?.find(({ classId }) => classId === session.id);
    const request = requests?.find(({ classId }) => classId === session.id);
    if (booking) return words.bookingBadge(booking);
    return request ? words.requestBadge(request, session) : words.seatsBadge(session);
  };

  return (
    <>
      <ClassFilters filter={filter} onChange={setFilter} />
      <WeekAgenda
        day={day}
        show="week"
        items={mapLive(classes, (all) =>
          all.filter((session) => session.startsAt > now && matchesFilter(session, filter)),
        )}
        renderItem={(session) => (
          <AgendaCard
            facts={session}
            badges={[badgeFor(session)]}
            onPress={() => navigate('ClassDetail', { classId: session.id })}
          />
        )}
        noteFor={(date) => {
          const closure = closures?.find((closed) => closed.date === date);
          return closure && <ClosedNotice closure={closure} />;
        }}
        empty={
          <EmptyState
            icon={mdiCalendarSearch}
            title={t('calendar.emptyTimetable')}
            hint={t('calendar.emptyTimetableHint')}
            action={
              (filter.type ?? filter.instructorId)
                ? { label: t('calendar.clearFilters'), onPress: () => setFilter({}) }
                : undefined
            }
          />
        }
      />
    </>
  );
}
