import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/primitives/text';
import type { ProgramDay } from '@/domain/programs/records';

import { useDayOutline } from './use-day-outline';
import type { MovementsById } from '../movements/use-movements';

export interface DayHeadingProps {
  day: ProgramDay;
  movements: MovementsById;
  action: ReactNode;
}

export function DayHeading({ day, movements, action }: DayHeadingProps): ReactElement {
  const { t } = useTranslation('programs');
  const outline = useDayOutline(day.items, movements);
  return (
    <View className="min-h-12 flex-row items-center gap-3 pt-1">
      <View className="flex-1">
        <Text variant="heading" role="heading">
          {t('day', { number: day.dayIndex + 1 })}
        </Text>
        <Text variant="caption" color="muted">
          {day.items.length > 0 ? outline : t('editor.emptyDay')}
        </Text>
      </View>
      {action}
    </View>
  );
}
