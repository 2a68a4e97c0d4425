import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { idSchema, localizedText, optionalLocalizedText } from '../input/schemas';
import { problem } from '../refusal';
import { MOST } from './limits';
import { DISCIPLINES, LEVELS, type Program, type ProgramItem, type WorkoutLog } from './records';

export function movementIdsIn(days: readonly { items: ProgramItem[] }[]): string[] {
  return uniq(days.flatMap((day) => day.items.map((item) => item.movementId)));
}

/** The chosen cover for as long as the program uses that movement, and else its first. */
export function coverAmong(used: readonly string[], chosen: string): string {
  return used.includes(chosen) ? chosen : (used[0] ?? '');
}

const itemSchema = z.object({
  movementId: idSchema,
  sets: z.int().min(1).max(MOST.sets),
  reps: z.int().min(1).max(MOST.reps),
});

const daySchema = z.object({
  items: z
    .array(itemSchema)
    .max(MOST.movementsInDay)
    .refine((items) => items.length > 0, problem('programDayEmpty')),
});

export const programSchema = z
  .object({
    id: idSchema,
    name: localizedText(60),
    description: optionalLocalizedText(600),
    discipline: z.enum(DISCIPLINES),
    level: z.enum(LEVELS).nullable(),
    days: z.array(daySchema).min(1).max(MOST.days),
    coverMovementId: z.string(),
  })
  .transform((draft) => ({
    ...draft,
    days: draft.days.map(({ items }, dayIndex) => ({ dayIndex, items })),
    coverMovementId: coverAmong(movementIdsIn(draft.days), draft.coverMovementId),
  }));

export type ProgramDraft = z.input<typeof programSchema>;
export type CheckedProgram = z.output<typeof programSchema>;

const SECONDS = { rep: 4, breath: 6, rest: 25 };

/** A guide at an unhurried pace, with a short rest after each set. */
export function estimatedMinutes(
  items: readonly ProgramItem[],
  movements: Partial<Record<string, { held: boolean }>>,
): number {
  const seconds = sumBy(items, ({ movementId, sets, reps }) => {
    const each = movements[movementId]?.held ? SECONDS.breath : SECONDS.rep;
    return sets * (reps * each + SECONDS.rest);
  });
  return Math.ceil(seconds / 60);
}

/** The day after the one last done, starting over after the last. Logs come newest first. */
export function nextDayIndex(program: Program, logs: readonly WorkoutLog[]): number {
  const next = (logs.find((log) => log.programId === program.id)?.dayIndex ?? -1) + 1;
  return next < program.days.length ? next : 0;
}

/** The program last worked out with, or else the first on offer. Logs come newest first. */
export function currentProgram(
  programs: readonly Program[],
  logs: readonly WorkoutLog[],
): Program | undefined {
  const offered = programs.filter((program) => !program.archived);
  return logs.flatMap((log) => offered.filter(({ id }) => id === log.programId))[0] ?? offered[0];
}
