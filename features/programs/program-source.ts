import { MOST } from '@/domain/programs/limits';
import type { CheckedProgram } from '@/domain/programs/program';
import type { Program } from '@/domain/programs/records';
import { Refusal } from '@/domain/refusal';
import { saveRecord } from '@/services/outbox/outbox';

export function requireRoomBeside(mine: readonly Program[]): void {
  if (mine.length >= MOST.ownPrograms)
    throw new Refusal('programListFull', { most: MOST.ownPrograms });
}

export async function saveOwnProgram(
  ownerId: string,
  program: CheckedProgram,
  mine: readonly Program[],
): Promise<void> {
  requireRoomBeside(mine.filter(({ id }) => id !== program.id));
  await saveRecord('programs', { ...program, ownerId, archived: false, updatedAt: new Date() });
}
