import { mdiClose } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/primitives/icon-button';
import { ProgressBar } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import type { Workout } from '@/domain/programs/workout';

import { useWorkoutTitle } from './use-workout-title';
import { useActiveSeconds } from './workout-store';

const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');

function Stopwatch(): ReactElement {
  const seconds = useActiveSeconds();
  return (
    <Text
      variant="strong"
      role="timer"
      className="min-w-11 text-right"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {`${twoDigits(seconds / 60)}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}

export function PlayerHeader({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const titleOf = useWorkoutTitle();
  const { steps, position } = workout;
  return (
    <View className="gap-4 px-5 pb-3 pt-4">
      <View className="flex-row items-center gap-3">
        <IconButton icon={mdiClose} label={t('player.leave')} onPress={navigation.goBack} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2} className="text-center">
            {titleOf(workout)}
          </Text>
          <Text variant="caption" color="muted" aria-live="polite" className="text-center">
            {t('player.position', { number: position + 1, total: steps.length })}
          </Text>
        </View>
        <Stopwatch />
      </View>
      <View className="flex-row gap-1">
        {steps.map((step, index) => (
          <View key={index} className="flex-1">
            <ProgressBar value={step.done.length} total={step.sets} />
          </View>
        ))}
      </View>
    </View>
  );
}
