import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { chartTop, type Effort, type WeekProgress } from '@/domain/programs/progress';
import { useFormat } from '@/localization/use-format';
import { useLocalToday } from '@/services/clock';

import { Bar } from './bar';

const LOOKS = {
  minutes: { tone: 'brand', height: 112 },
  workouts: { tone: 'clay', height: 48 },
} as const;

interface WeekChartProps {
  measure: keyof Effort;
  week: WeekProgress;
  weekBefore: Effort | undefined;
}

export function WeekChart({ measure, week, weekBefore }: WeekChartProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const format = useFormat();
  const today = useLocalToday();
  const amountOf = (effort: Effort): string =>
    t(measure === 'minutes' ? 'common:minutes' : 'workouts', { count: effort[measure] });

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure" role="heading">
          {amountOf(week)}
        </Text>
        {weekBefore && (
          <Text variant="caption" color="muted">
            {t('progress.weekBefore', { amount: amountOf(weekBefore) })}
          </Text>
        )}
      </View>
      <View className="flex-row">
        {week.days.map((day) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${format.date(day.date, 'weekday')}: ${amountOf(day)}`}
            className="flex-1 items-center justify-end gap-1"
          >
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {day[measure] > 0 ? day[measure] : ' '}
            </Text>
            <Bar
              value={day[measure]}
              most={chartTop(week, measure)}
              width={26}
              {...LOOKS[measure]}
            />
            <Text
              variant="micro"
              color={day.date === today ? 'brand' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className={day.date === today ? 'underline' : ''}
            >
              {format.date(day.date, 'weekdayShort')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
