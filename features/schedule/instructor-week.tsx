import { mdiBeach, mdiCalendarBlankOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Notice } from '@/components/patterns/notice';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { useRecord } from '@/services/live/use-live';

import { ClassCard } from './class-card';
import { ClosedNotice } from '../booking/closed-notice';
import { useClosures, useWeekClasses } from '../booking/use-timetable';
import { useDayChoice, WeekAgenda } from '../booking/week-agenda';

interface InstructorWeekProps {
  instructorId: string;
  openHours: { label: string; onPress: () => void };
}

export function InstructorWeek({ instructorId, openHours }: InstructorWeekProps): ReactElement {
  const { t } = useTranslation(['schedule', 'booking']);
  const day = useDayChoice();
  const classes = useWeekClasses(day.date, ['instructorId', '==', instructorId]);
  const instructor = useRecord('instructors', instructorId).data;
  const closures = useClosures().data;

  const noteFor = (date: CalendarDate): ReactNode => {
    const closure = closures?.find((closed) => closed.date === date);
    if (closure) return <ClosedNotice closure={closure} />;
    return instructor?.daysOff.includes(date) && <Notice icon={mdiBeach} message={t('dayOff')} />;
  };

  return (
    <>
      {instructor?.workingHours.length === 0 && (
        <Notice
          tone="amber"
          message={t('hours.none')}
          action={{ ...openHours, label: t('hours.set') }}
        />
      )}
      <WeekAgenda
        day={day}
        show="week"
        items={classes}
        renderItem={(session) => <ClassCard session={session} />}
        noteFor={noteFor}
        empty={
          <EmptyState
            icon={mdiCalendarBlankOutline}
            title={t('booking:calendar.emptyWeek')}
            hint={t('emptyWeekHint')}
            action={{ ...openHours, label: t('hours.review') }}
          />
        }
      />
    </>
  );
}
