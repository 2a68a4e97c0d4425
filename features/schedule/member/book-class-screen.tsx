import { mdiCalendarSearch } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Screen } from '@/components/patterns/screen';
import type { ClassSession } from '@/domain/booking/records';
import { useNow } from '@/services/clock';
import { mapLive } from '@/services/live/live';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';

import { useWeekClasses } from '../../booking/use-timetable';
import { useDayChoice, WeekAgenda } from '../../booking/week-agenda';
import { ClassCard } from '../class-card';
import { BookClassSheet } from './book-class-sheet';

/** The admin picks a class for one member. */
export function BookClassScreen(): ReactElement {
  const { t } = useTranslation(['schedule', 'booking']);
  const { navigate, goBack } = useNavigation();
  const { memberId } = useParams<'BookClass'>();
  const now = useNow();
  const day = useDayChoice();
  const [chosen, setChosen] = useState<ClassSession>();
  const classes = mapLive(useWeekClasses(day.date, ['isPrivate', '==', false]), (all) =>
    all.filter(({ startsAt }) => startsAt > now),
  );
  return (
    <Screen title={t('member.book')} subtitle={useRecord('users', memberId).data?.name}>
      <WeekAgenda
        day={day}
        show="week"
        items={classes}
        renderItem={(session) => <ClassCard session={session} onPress={() => setChosen(session)} />}
        empty={
          <EmptyState
            icon={mdiCalendarSearch}
            title={t('booking:calendar.emptyTimetable')}
            hint={t('emptyDayHint')}
            action={{
              label: t('addClass'),
              onPress: () => navigate('ClassEditor', { date: day.date }),
            }}
          />
        }
      />
      {chosen && (
        <BookClassSheet
          session={chosen}
          memberId={memberId}
          onBooked={goBack}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
