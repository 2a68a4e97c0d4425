import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { useAction } from '@/components/use-action';
import type { Program } from '@/domain/programs/records';
import { beginWorkout, countSets, isUnderWay, type Workout } from '@/domain/programs/workout';
import { newId } from '@/services/ids';
import { useProfile } from '@/services/session/profile';

import { useWorkoutTitle } from './use-workout-title';
import { finishWorkout, startWorkout, useRunningWorkout } from './workout-store';

interface WorkoutStarter {
  /** The workout that was left part-way, if any. */
  paused: Workout | null;
  /** Opens the player on that day, resuming it if it is the paused one. */
  start: (program: Program, dayIndex: number) => Promise<void>;
}

export function useStartWorkout(): WorkoutStarter {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const titleOf = useWorkoutTitle();
  const memberId = useProfile().id;
  const running = useRunningWorkout();
  const paused = running && isUnderWay(running) ? running : null;

  const { run } = useAction(async (program: Program, dayIndex: number) => {
    if (paused?.programId === program.id && paused.dayIndex === dayIndex)
      return navigation.navigate('Workout');

    if (paused && countSets(paused).completedSets > 0) {
      const agreed = await confirm({
        title: t('player.replace.title'),
        message: t('player.replace.message', { title: titleOf(paused), ...countSets(paused) }),
        confirmLabel: t('player.replace.confirm'),
      });
      if (!agreed) return;
      await finishWorkout();
    }
    startWorkout(beginWorkout(program, { id: newId(), memberId, dayIndex, startedAt: new Date() }));
    navigation.navigate('Workout');
  });
  return { paused, start: run };
}
