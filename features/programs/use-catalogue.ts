import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { MOST } from '@/domain/programs/limits';
import { LEVELS, type Program } from '@/domain/programs/records';
import { combineLive, type Live, mapLive } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';
import { useProfile } from '@/services/session/profile';

import { type MovementsById, useMovements } from '../movements/use-movements';

export interface Catalogue {
  /** Easiest first, archived ones last. Only an admin gets those. */
  studio: Program[];
  /** Last changed first. */
  mine: Program[];
  movements: MovementsById;
}

/** Every screen reads the same three lists, so one visit makes them all work offline. */
export function useCatalogue(): Live<Catalogue> {
  const { id, role } = useProfile();
  const studio = useCollection('programs', {
    where: [['ownerId', '==', null]],
    limit: MOST.studioPrograms,
  });
  const mine = useCollection(
    'programs',
    role === 'member' ? { where: [['ownerId', '==', id]], limit: MOST.ownPrograms } : null,
  );
  return combineLive({
    studio: mapLive(studio, (programs) =>
      sortBy(
        programs.filter((program) => role === 'admin' || !program.archived),
        'archived',
        ({ level }) => level && LEVELS.indexOf(level),
        'discipline',
      ),
    ),
    mine: mapLive(mine, (programs) => orderBy(programs, 'updatedAt', 'desc')),
    movements: useMovements(),
  });
}

export function findProgram({ mine, studio }: Catalogue, id?: string): Program | undefined {
  return [...mine, ...studio].find((program) => program.id === id);
}
