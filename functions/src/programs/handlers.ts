import type { Query, Transaction } from 'firebase-admin/firestore';

import { studioFolder } from '@/domain/media/paths';
import type { programsContracts } from '@/domain/programs/contracts';
import type { ProgramsError } from '@/domain/programs/errors';
import { MOST } from '@/domain/programs/limits';
import { movementIdsIn } from '@/domain/programs/program';
import type { Program } from '@/domain/programs/records';
import { Refusal } from '@/domain/refusal';

import { db } from '../core/firebase';
import type { Handlers } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';
import { keepOnly, requireFile } from '../media/files';

const movements = collection('movements');
const programs = collection('programs');

async function requireRoom<T>(list: Query<T>, most: number, code: ProgramsError): Promise<void> {
  if ((await list.count().get()).data().count >= most) throw new Refusal(code, { most });
}

/** Members' programs share the collection, and are not an admin's to change. */
async function readStudioProgram(
  id: string,
  transaction?: Transaction,
): Promise<Program | undefined> {
  const program = await read(programs.doc(id), transaction);
  if (program?.ownerId) throw new Refusal('forbidden');
  return program;
}

export const programsHandlers: Handlers<typeof programsContracts> = {
  async saveMovement(movement) {
    const { id, videoUrl, thumbnailUrl } = movement;
    const folder = studioFolder('movements', id);
    await requireFile(folder, videoUrl, 'video');
    await requireFile(folder, thumbnailUrl, 'picture');
    await db.runTransaction(async (transaction) => {
      const before = await read(movements.doc(id), transaction);
      if (!before) await requireRoom(movements, MOST.movements, 'movementLibraryFull');
      transaction.set(movements.doc(id), { ...movement, archived: before?.archived ?? false });
    });
    await keepOnly(folder, [videoUrl, thumbnailUrl]);
  },

  async setMovementArchived({ id, archived }) {
    await readOrRefuse(movements.doc(id));
    await movements.doc(id).update({ archived });
  },

  async saveStudioProgram(program, { now }) {
    const used = await db.getAll(...movementIdsIn(program.days).map((id) => movements.doc(id)));
    if (used.some((movement) => !movement.exists)) throw new Refusal('programMovementUnknown');
    await db.runTransaction(async (transaction) => {
      const before = await readStudioProgram(program.id, transaction);
      if (!before)
        await requireRoom(
          programs.where('ownerId', '==', null),
          MOST.studioPrograms,
          'programListFull',
        );
      transaction.set(programs.doc(program.id), {
        ...program,
        ownerId: null,
        archived: before?.archived ?? false,
        updatedAt: now,
      });
    });
  },

  async setProgramArchived({ id, archived }) {
    if (!(await readStudioProgram(id))) throw new Refusal('notFound');
    await programs.doc(id).update({ archived });
  },
};
