import { mdiCalendarBlankOutline, mdiDoorClosedLock } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { confirm } from '@/components/overlays/dialog';
import { EmptyState } from '@/components/patterns/empty-state';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { mapLive } from '@/services/live/live';
import { callServer } from '@/services/server';

import { ClassCard } from './class-card';
import { type ClassFilter, ClassFilters, matchesFilter } from '../booking/class-filters';
import { ClosedNotice } from '../booking/closed-notice';
import { useClosures, useWeekClasses } from '../booking/use-timetable';
import { type DayChoice, WeekAgenda } from '../booking/week-agenda';

/** One day of all instructors' classes, which the admin can also close. */
export function StudioDay({ day }: { day: DayChoice }): ReactElement {
  const { t } = useTranslation(['schedule', 'booking']);
  const format = useFormat();
  const today = useStudioToday();
  const { date } = day;
  const [filter, setFilter] = useState<ClassFilter>({});
  const [closing, setClosing] = useState(false);
  const classes = mapLive(useWeekClasses(date), (all) =>
    all.filter((session) => matchesFilter(session, filter)),
  );
  const closure = useClosures().data?.find((closed) => closed.date === date);
  const reopen = useAction(async () => {
    const question = {
      title: t('closure.reopenTitle'),
      message: t('closure.reopenMessage'),
      confirmLabel: t('closure.reopen'),
    };
    if (await confirm(question)) await callServer('reopenStudio', { date });
  });

  return (
    <>
      <ClassFilters filter={filter} onChange={setFilter} />
      <WeekAgenda
        day={day}
        show="day"
        items={classes}
        renderItem={(session) => <ClassCard session={session} />}
        noteFor={() =>
          closure && (
            <ClosedNotice
              closure={closure}
              action={{ label: t('closure.reopen'), onPress: reopen.run }}
            />
          )
        }
        empty={
          <EmptyState
            icon={mdiCalendarBlankOutline}
            title={t('booking:calendar.emptyDay')}
            hint={t('emptyDayHint')}
          />
        }
      />
      {!closure && date >= today && (
        <Button
          compact
          variant="link"
          icon={mdiDoorClosedLock}
          label={t('closure.open')}
          onPress={() => setClosing(true)}
        />
      )}
      {closing && (
        <ReasonSheet
          title={t('closure.title', { date: format.date(date, 'dayMonth') })}
          message={t('closure.message')}
          label={t('closure.reason')}
          button={{ label: t('closure.confirm'), variant: 'danger' }}
          onSubmit={(reason) => callServer('closeStudio', { date, reason })}
          onClose={() => setClosing(false)}
        />
      )}
    </>
  );
}
