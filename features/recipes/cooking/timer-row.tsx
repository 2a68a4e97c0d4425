import { mdiBellRing, mdiClose, mdiPause, mdiPlay, mdiTimerOutline } from '@mdi/js';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { IconButton } from '@/components/primitives/icon-button';
import { ProgressRing } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import { useSecondsUntil } from '@/components/use-seconds-until';
import { countdownText } from '@/domain/recipes/durations';

import { alarm } from './alarm';
import type { Timer, Timers } from './use-timers';

interface TimerRowProps {
  timer: Timer;
  timers: Timers;
  recipeTitle: string;
}

export function TimerRow({ timer, timers, recipeTitle }: TimerRowProps): ReactElement {
  const { t } = useTranslation('recipes');
  const { endsAt, pausedWith } = timer;
  const running = pausedWith === undefined;
  const secondsUntilEnd = useSecondsUntil(endsAt);
  const left = pausedWith ?? secondsUntilEnd;
  const isUp = left === 0;
  const step = { number: timer.step + 1 };
  const timeIsUp = t('cooking.timeIsUp', step);

  useEffect(() => {
    if (running) return alarm.remindAt(new Date(endsAt), { title: recipeTitle, body: timeIsUp });
  }, [running, endsAt, recipeTitle, timeIsUp]);
  useEffect(() => (isUp ? alarm.ring() : undefined), [isUp]);

  return (
    <View
      className={`flex-row items-center gap-2 rounded-card border p-2.5 ${isUp ? 'border-clay bg-clay-tint' : 'border-line bg-card'}`}
    >
      <ProgressRing value={left} total={timer.seconds} tone="clay" size={44} thickness={4}>
        <Icon icon={isUp ? mdiBellRing : mdiTimerOutline} color="clay" />
      </ProgressRing>
      <View className="flex-1 pl-1">
        {isUp ? (
          <Text variant="strong" color="clay" role="alert">
            {timeIsUp}
          </Text>
        ) : (
          <>
            <Text variant="figure" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
              {countdownText(left)}
            </Text>
            <Text variant="caption" color="muted">
              {t('cooking.step', step)}
            </Text>
          </>
        )}
      </View>
      {!isUp && (
        <IconButton
          icon={running ? mdiPause : mdiPlay}
          label={t(running ? 'cooking.pause' : 'cooking.resume', step)}
          onPress={() => (running ? timers.pause(timer, left) : timers.resume(timer))}
        />
      )}
      <IconButton
        icon={mdiClose}
        label={t('cooking.stop', step)}
        onPress={() => timers.stop(timer)}
      />
    </View>
  );
}
