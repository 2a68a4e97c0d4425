import { mdiArrowRight, mdiChevronLeft } from '@mdi/js';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page } from '@/components/patterns/page';
import { ScrollArea } from '@/components/patterns/scroll-area';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import type { Workout } from '@/domain/programs/workout';
import { useFormat } from '@/localization/use-format';

import { Demonstration } from './demonstration';
import { PlayerHeader } from './player-header';
import { SetList } from './set-list';
import { useExerciseClock } from './use-exercise-clock';
import { changeWorkout } from './workout-store';
import { MovementThumbnail } from '../movements/movement-picture';
import { useDose } from '../movements/use-dose';
import type { MovementsById } from '../movements/use-movements';

interface PlayerProps {
  workout: Workout;
  movements: MovementsById;
  onFinish: () => unknown;
}

const goTo = (position: number): void => changeWorkout((workout) => ({ ...workout, position }));

export function Player({ workout, movements, onFinish }: PlayerProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const format = useFormat();
  const doseOf = useDose();
  // A browser may refuse the lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useExerciseClock(workout);

  const { steps, position } = workout;
  const [step, next] = steps.slice(position);
  const movement = step && movements[step.movementId];
  const nextMovement = next && movements[next.movementId];

  return (
    <Page>
      <PlayerHeader workout={workout} />
      <View className="flex-1">
        <ScrollArea key={position}>
          {movement && (
            <Demonstration movement={movement}>
              <SetList step={step} held={movement.held} />
            </Demonstration>
          )}
          {nextMovement && (
            <View accessible className="flex-row items-center gap-3">
              <MovementThumbnail movement={nextMovement} />
              <View className="flex-1">
                <Text variant="caption" color="muted">
                  {t('player.upNext')}
                </Text>
                <Text variant="strong">
                  {`${format.content(nextMovement.name)} · ${doseOf(next, nextMovement)}`}
                </Text>
              </View>
            </View>
          )}
          {!next && (
            <Text variant="caption" color="muted" className="text-center">
              {t('player.last')}
            </Text>
          )}
        </ScrollArea>
      </View>
      <View className="flex-row flex-wrap items-center gap-2.5 px-5 pb-4 pt-2">
        {position > 0 && (
          <IconButton
            icon={mdiChevronLeft}
            label={t('player.previous')}
            onPress={() => goTo(position - 1)}
          />
        )}
        <Button
          variant={next ? 'soft' : 'primary'}
          label={t('player.finish')}
          onPress={onFinish}
          className="grow"
        />
        {next && (
          <Button
            label={t('common:next')}
            trailingIcon={mdiArrowRight}
            onPress={() => goTo(position + 1)}
            className="grow"
          />
        )}
      </View>
    </Page>
  );
}
