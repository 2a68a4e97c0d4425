import { useTranslation } from 'react-i18next';

import type { Movement, ProgramItem } from '@/domain/programs/records';

/** "3 × 12", or "2 × 5 breaths" for a held pose. */
export function useDose(): (item: ProgramItem, movement: Movement) => string {
  const { t } = useTranslation('programs');
  return ({ sets, reps }, { held }) => `${sets} × ${held ? t('breaths', { count: reps }) : reps}`;
}
