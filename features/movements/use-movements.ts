import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';

import { MOST } from '@/domain/programs/limits';
import type { Movement } from '@/domain/programs/records';
import type { Live } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';

export type MovementsById = Record<string, Movement>;

/** Archived ones too, since programs may still use them. */
export function useMovements(): Live<MovementsById> {
  const { data, ...state } = useCollection('movements', { limit: MOST.movements });
  return { ...state, data: useMemo(() => data && keyBy(data, 'id'), [data]) };
}
