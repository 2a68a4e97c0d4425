import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { addDays } from '@/domain/time/calendar-date';
import { studioInstant } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';

import { DayFigures } from './day-figures';
import { DayHero } from './day-hero';
import { GettingStarted } from './getting-started';
import { useSetUp } from './use-set-up';
import { BellButton } from '../inbox/bell-button';
import { ClassCard } from '../schedule/class-card';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const format = useFormat();
  const today = useStudioToday();
  const timetable = useCollection('classSessions', {
    where: [
      ['status', '==', 'scheduled'],
      ['startsAt', '>=', studioInstant(today)],
      ['startsAt', '<', studioInstant(addDays(today, 1))],
    ],
    orderBy: ['startsAt', 'asc'],
  });
  const day = combineLive({ setUp: useSetUp(), classes: timetable });

  return (
    <Screen
      title={t('common:tabs.Today')}
      subtitle={format.date(today, 'weekdayDayMonth')}
      actions={<BellButton />}
    >
      <Loaded live={day} skeleton={[112, 128, 60, 76, 76]}>
        {({ setUp, classes }) => (
          <>
            {Object.values(setUp.done).every(Boolean) ? (
              <DayHero classes={classes} />
            ) : (
              <GettingStarted {...setUp} />
            )}
            {setUp.done.package && <DayFigures />}
            {classes.length > 0 && (
              <Section title={t('today.timetable')}>
                {classes.map((session) => (
                  <ClassCard key={session.id} session={session} />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
