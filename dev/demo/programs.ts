import sumBy from 'lodash/sumBy';

import { STARTER_MOVEMENTS } from '@/content/movements';
import { programDays } from '@/content/programs/days';
import { estimatedMinutes } from '@/domain/programs/program';
import type { Program, WorkoutLog } from '@/domain/programs/records';
import { addDays, DAY_MS } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';
import { collection, readOrRefuse, writeAll } from '@/functions/src/core/store';
import { loadStarterPrograms } from '@/scripts/setup/load-programs';

import { LOGINS } from '../logins';

function ownProgram(now: Date): Program {
  return {
    id: 'elif-desk-break',
    ownerId: LOGINS.member.id,
    name: { tr: 'Masa başı molası', en: 'Desk break' },
    description: { tr: '', en: '' },
    discipline: 'yoga',
    level: null,
    days: programDays(
      [
        ['cat-cow', 2, 8],
        ['shoulder-bridge', 3, 12],
        ['downward-dog', 2, 5],
      ],
      [
        ['standing-roll-down', 2, 4],
        ['cat-cow', 2, 10],
        ['downward-dog', 3, 5],
      ],
    ),
    coverMovementId: 'cat-cow',
    archived: false,
    updatedAt: new Date(now.getTime() - 20 * DAY_MS),
  };
}

function workouts(program: Program, daysAgo: number[], now: Date): WorkoutLog[] {
  return daysAgo.map((ago, turn) => {
    const dayIndex = turn % program.days.length;
    const items = program.days[dayIndex]?.items ?? [];
    const totalSets = sumBy(items, 'sets');
    const date = addDays(studioDate(now), -ago);
    const startedAt = studioInstant(date, ago % 2 ? '07:40' : '18:30');
    const activeSeconds = (estimatedMinutes(items, STARTER_MOVEMENTS) + ((ago * 3) % 7)) * 60;
    return {
      id: `elif-${program.id}-${turn}`,
      memberId: LOGINS.member.id,
      programId: program.id,
      programName: program.name,
      dayIndex,
      date,
      startedAt,
      finishedAt: new Date(startedAt.getTime() + activeSeconds * 1000),
      activeSeconds,
      completedSets: turn % 4 === 1 ? totalSets - 2 : totalSets,
      totalSets,
    };
  });
}

export async function seedPrograms(now: Date): Promise<void> {
  await loadStarterPrograms(now);
  const own = ownProgram(now);
  const followed = await readOrRefuse(collection('programs').doc('pilates-beginner'));
  await writeAll('programs', [own]);
  await writeAll('workoutLogs', [
    ...workouts(followed, [33, 29, 26, 22, 19, 15, 12, 8, 6, 3, 1], now),
    ...workouts(own, [17, 10, 4, 2], now),
  ]);
}
