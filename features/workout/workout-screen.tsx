import { mdiYoga } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Page } from '@/components/patterns/page';
import { Screen } from '@/components/patterns/screen';
import { useAction } from '@/components/use-action';
import type { WorkoutLog } from '@/domain/programs/records';
import { countSets, type Workout } from '@/domain/programs/workout';

import { Player } from './player';
import { Summary } from './summary';
import { useChooseProgram } from './use-choose-program';
import { finishWorkout, useRunningWorkout } from './workout-store';
import { useMovements } from '../movements/use-movements';

export function WorkoutScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const chooseProgram = useChooseProgram();
  const workout = useRunningWorkout();
  const movements = useMovements();
  const [ended, setEnded] = useState<{ log: WorkoutLog | null }>();

  const finish = useAction(async (running: Workout) => {
    const sets = countSets(running);
    const question = sets.completedSets > 0 ? 'early' : 'nothingDone';
    const agreed =
      sets.completedSets === sets.totalSets ||
      (await confirm({
        title: t(`player.${question}.title`),
        message: t(`player.${question}.message`, sets),
        confirmLabel: t('player.finish'),
        cancelLabel: t('player.keepGoing'),
      }));
    if (!agreed) return;
    const log = await finishWorkout();
    setEnded({ log });
    if (!log) navigation.goBack();
  });

  if (ended?.log) return <Summary log={ended.log} />;
  if (workout && movements.data)
    return (
      <Player workout={workout} movements={movements.data} onFinish={() => finish.run(workout)} />
    );
  if (workout === undefined || finish.busy || ended) return <Page />;
  return (
    <Screen title={t('player.title')}>
      <Loaded live={movements} skeleton={[200, 72, 200]}>
        {() => (
          <EmptyState
            icon={mdiYoga}
            title={t('player.none')}
            hint={t('player.noneHint')}
            action={chooseProgram}
          />
        )}
      </Loaded>
    </Screen>
  );
}
