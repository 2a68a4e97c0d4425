import { STARTER_MOVEMENTS } from '@/content/movements';
import { programDays } from '@/content/programs/days';
import { collection, readAll, writeAll } from '@/functions/src/core/store';

import { uniqueId } from './people';

export const programDraft = (details = {}) => ({
  id: uniqueId('program'),
  name: { tr: '', en: 'Morning mat' },
  description: { tr: '', en: '' },
  discipline: 'pilates',
  level: null,
  days: programDays(
    [
      ['shoulder-bridge', 3, 12],
      ['downward-dog', 1, 5],
    ],
    [['cat-cow', 1, 8]],
  ),
  coverMovementId: 'shoulder-bridge',
  ...details,
});

/** 7 days of 20 movements, each day in another order. */
export function fullDays() {
  const ids = Object.keys(STARTER_MOVEMENTS);
  const steps = (day) =>
    Array.from({ length: 20 }, (_, at) => [ids[(day + at) % ids.length], 3, 12 + day]);
  return programDays(...Array.from({ length: 7 }, (_, day) => steps(day)));
}

export async function addOwnProgram(member, details = {}) {
  const program = {
    ...programDraft(details),
    ownerId: member.id,
    archived: false,
    updatedAt: new Date(),
  };
  await writeAll('programs', [program]);
  return program;
}

export const programsOf = (member) =>
  readAll(collection('programs').where('ownerId', '==', member.id));

export const logsOf = (member) =>
  readAll(collection('workoutLogs').where('memberId', '==', member.id));
