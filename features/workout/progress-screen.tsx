import { mdiChartBar, mdiTrashCanOutline, mdiYoga } from '@mdi/js';
import orderBy from 'lodash/orderBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentBadge } from '@/components/outbox/unsent-badge';
import { confirm } from '@/components/overlays/dialog';
import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { WeekPager } from '@/components/patterns/week-pager';
import { IconButton } from '@/components/primitives/icon-button';
import { useAction } from '@/components/use-action';
import { minutesOf } from '@/domain/programs/progress';
import type { WorkoutLog } from '@/domain/programs/records';
import { addDays, type CalendarDate, mondayOf } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useLocalToday } from '@/services/clock';
import { deleteRecord } from '@/services/outbox/outbox';

import { useChooseProgram } from './use-choose-program';
import { useWeekProgress } from './use-workout-logs';
import { useWorkoutTitle } from './use-workout-title';
import { WeekChart } from './week-chart';

function LogRow({ log }: { log: WorkoutLog }): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const format = useFormat();
  const title = useWorkoutTitle()(log);
  const { run: remove } = useAction(async () => {
    const agreed = await confirm({
      title: t('progress.deleteTitle'),
      message: t('progress.deleteMessage', { title }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed) await deleteRecord('workoutLogs', log.id);
  });
  const facts = [
    format.date(log.date, 'weekday'),
    t('common:minutes', { count: minutesOf(log) }),
    t('setsDone', { completedSets: log.completedSets, totalSets: log.totalSets }),
  ];
  return (
    <View className="-mr-2">
      <Row
        title={title}
        subtitle={facts.join(' · ')}
        trailing={
          <IconButton
            plain
            icon={mdiTrashCanOutline}
            color="muted"
            label={t('progress.delete', { title })}
            onPress={remove}
          />
        }
      />
      <UnsentBadge collection="workoutLogs" ids={[log.id]} className="mb-3 self-start" />
    </View>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const today = useLocalToday();
  const chooseProgram = useChooseProgram();
  const [earlierWeek, setEarlierWeek] = useState<CalendarDate>();
  const shown = earlierWeek ?? today;
  const live = useWeekProgress(shown);
  const weekBefore = useWeekProgress(addDays(shown, -7)).data;

  return (
    <Screen title={t('progress.title')}>
      <View className="grow pt-2">
        <WeekPager
          week={shown}
          today={today}
          last={today}
          onChange={(monday) => setEarlierWeek(monday < mondayOf(today) ? monday : undefined)}
        >
          <Loaded live={live} skeleton={[220, 160, 120]}>
            {(week) =>
              week.workouts === 0 ? (
                <EmptyState
                  icon={mdiChartBar}
                  secondIcon={mdiYoga}
                  title={t('progress.empty')}
                  hint={t('progress.emptyHint')}
                  action={chooseProgram}
                />
              ) : (
                <>
                  <WeekChart measure="minutes" week={week} weekBefore={weekBefore} />
                  <WeekChart measure="workouts" week={week} weekBefore={weekBefore} />
                  <Section title={t('progress.history')}>
                    <RowGroup>
                      {orderBy(week.logs, 'startedAt', 'desc').map((log) => (
                        <LogRow key={log.id} log={log} />
                      ))}
                    </RowGroup>
                  </Section>
                </>
              )
            }
          </Loaded>
        </WeekPager>
      </View>
    </Screen>
  );
}
