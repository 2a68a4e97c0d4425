import { useTranslation } from 'react-i18next';

import type { WorkoutLog } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

/** "Core Foundations · Day 1". */
export function useWorkoutTitle(): (of: Pick<WorkoutLog, 'programName' | 'dayIndex'>) => string {
  const { t } = useTranslation('programs');
  const format = useFormat();
  return ({ programName, dayIndex }) =>
    `${format.content(programName)} · ${t('day', { number: dayIndex + 1 })}`;
}
