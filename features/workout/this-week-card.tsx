import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { chartTop } from '@/domain/programs/progress';
import { useLocalToday } from '@/services/clock';

import { Bar } from './bar';
import { useWeekProgress } from './use-workout-logs';

export function ThisWeekCard({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation(['programs', 'common']);
  const week = useWeekProgress(useLocalToday()).data;
  if (!week) return null;

  const effort = `${t('workouts', { count: week.workouts })} · ${t('common:minutes', { count: week.minutes })}`;
  return (
    <TouchableCard
      flush
      label={`${t('progress.title')}. ${t('progress.thisWeek')}: ${effort}`}
      onPress={onPress}
      className="flex-row items-center gap-2 py-3 pl-4 pr-2"
    >
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {t('progress.thisWeek')}
        </Text>
        <Text variant="strong">{effort}</Text>
      </View>
      <View className="flex-row gap-1">
        {week.days.map(({ date, minutes }) => (
          <Bar key={date} value={minutes} most={chartTop(week, 'minutes')} width={6} height={36} />
        ))}
      </View>
      <Icon icon={mdiChevronRight} color="muted" />
    </TouchableCard>
  );
}
