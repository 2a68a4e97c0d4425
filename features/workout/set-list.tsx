import { mdiCheck } from '@mdi/js';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import { IconDisc } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { completeSet, undoSet, type WorkoutStep } from '@/domain/programs/workout';

import { changeWorkout } from './workout-store';

function markDone(set: number): void {
  changeWorkout((workout) => completeSet(workout, set, new Date()));
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function SetList({ step, held }: { step: WorkoutStep; held: boolean }): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const sets = times(step.sets);
  const due = sets.find((set) => !step.done.includes(set));
  return (
    <RowGroup>
      {sets.map((set) => {
        const number = set + 1;
        return (
          <View key={set} className="flex-row items-center gap-3 py-2.5">
            <Text variant="strong" className="min-w-12">
              {t('player.set', { number })}
            </Text>
            <Text color="muted" className="flex-1">
              {t(held ? 'breaths' : 'reps', { count: step.reps })}
            </Text>
            {step.done.includes(set) ? (
              <Touchable
                label={t('player.undo', { number })}
                onPress={() => changeWorkout((workout) => undoSet(workout, set))}
                className="flex-row items-center gap-2.5"
              >
                <Text variant="label" color="muted">
                  {t('common:undo')}
                </Text>
                <IconDisc icon={mdiCheck} />
              </Touchable>
            ) : (
              <Button
                compact
                variant={set === due ? 'primary' : 'soft'}
                label={t('common:done')}
                spokenLabel={t('player.markDone', { number })}
                onPress={() => markDone(set)}
                className="min-w-24"
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
