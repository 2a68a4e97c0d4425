import { useTranslation } from 'react-i18next';

import { estimatedMinutes } from '@/domain/programs/program';
import type { ProgramItem } from '@/domain/programs/records';

import type { MovementsById } from '../movements/use-movements';

/** "6 movements · about 20 min". */
export function useDayOutline(items: readonly ProgramItem[], movements: MovementsById): string {
  const { t } = useTranslation('programs');
  const minutes = estimatedMinutes(items, movements);
  return `${t('movements', { count: items.length })} · ${t('aboutMinutes', { minutes })}`;
}
