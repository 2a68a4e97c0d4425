import { readFile } from 'node:fs/promises';

import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import { STARTER_MOVEMENTS } from '@/content/movements';
import { STARTER_PROGRAMS } from '@/content/programs';
import { studioFolder } from '@/domain/media/paths';
import { movementIdsIn } from '@/domain/programs/program';
import type { MovementContent, Program } from '@/domain/programs/records';
import { collection, read } from '@/functions/src/core/store';
import { storeFile } from '@/functions/src/media/files';

const CLIPS = 'content/movements/clips';

/** The record comes last, so a run that was cut short is completed by the next. */
async function loadMovement([id, content]: [string, MovementContent]): Promise<void> {
  const reference = collection('movements').doc(id);
  if (await read(reference)) return;
  const videoUrl = `${studioFolder('movements', id)}/starter-video`;
  const thumbnailUrl = `${studioFolder('movements', id)}/starter-thumbnail`;
  await storeFile(videoUrl, 'video', await readFile(`${CLIPS}/${id}.mp4`));
  await storeFile(thumbnailUrl, 'picture', await readFile(`${CLIPS}/${id}.jpg`));
  await reference.create({ ...content, id, videoUrl, thumbnailUrl, archived: false });
}

/** Each gets a cover of its own: the movement that the fewest other programs use. */
function starterPrograms(updatedAt: Date): Program[] {
  const uses = countBy(Object.values(STARTER_PROGRAMS).flatMap(({ days }) => movementIdsIn(days)));
  const taken = new Set<string>();
  return Object.entries(STARTER_PROGRAMS).map(([id, content]) => {
    const [coverMovementId = ''] = sortBy(
      movementIdsIn(content.days),
      (movementId) => taken.has(movementId),
      (movementId) => uses[movementId],
    );
    taken.add(coverMovementId);
    return { ...content, id, ownerId: null, coverMovementId, archived: false, updatedAt };
  });
}

async function loadProgram(program: Program): Promise<void> {
  const reference = collection('programs').doc(program.id);
  if (!(await read(reference))) await reference.create(program);
}

/** Adds the starter movements and programs that the studio lacks, and changes none that it has. */
export async function loadStarterPrograms(now: Date): Promise<void> {
  await Promise.all(Object.entries(STARTER_MOVEMENTS).map(loadMovement));
  await Promise.all(starterPrograms(now).map(loadProgram));
}
