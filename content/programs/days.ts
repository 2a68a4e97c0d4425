import type { ProgramDay } from '@/domain/programs/records';

import type { StarterMovementId } from '../movements';

type Step = [movementId: StarterMovementId, sets: number, reps: number];

export function programDays(...days: Step[][]): ProgramDay[] {
  return days.map((steps, dayIndex) => ({
    dayIndex,
    items: steps.map(([movementId, sets, reps]) => ({ movementId, sets, reps })),
  }));
}
