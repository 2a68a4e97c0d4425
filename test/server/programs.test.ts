import { readFileSync } from 'node:fs';

import { STARTER_MOVEMENTS } from '@/content/movements';
import { STARTER_PROGRAMS } from '@/content/programs';
import { collection, read } from '@/functions/src/core/store';
import { findFile, storeFile } from '@/functions/src/media/files';
import { loadStarterPrograms } from '@/scripts/setup/load-programs';

import { callAs } from '../support/emulators';
import { addUser, uniqueId } from '../support/people';
import { addOwnProgram, fullDays, programDraft } from '../support/programs';

const stored = (name, id) => read(collection(name).doc(id));

let admin;
beforeAll(async () => {
  admin = await addUser('admin');
  await loadStarterPrograms(new Date());
});

describe('the starter library', () => {
  test('has a video and a thumbnail for each movement', async () => {
    for (const id of Object.keys(STARTER_MOVEMENTS)) {
      const { videoUrl, thumbnailUrl } = await stored('movements', id);
      expect((await findFile(videoUrl)).kind).toBe('video');
      expect((await findFile(thumbnailUrl)).kind).toBe('picture');
    }
  });

  test('gives no two programs the same cover', async () => {
    const programs = await Promise.all(
      Object.keys(STARTER_PROGRAMS).map((id) => stored('programs', id)),
    );
    expect(new Set(programs.map((program) => program.coverMovementId)).size).toBe(programs.length);
  });

  test('overwrites no edit when it is loaded again', async () => {
    const description = { tr: 'Stüdyonun kendi sözleri', en: '' };
    const movement = await stored('movements', 'the-hundred');
    const program = await stored('programs', 'yoga-beginner');
    await callAs(admin, 'saveMovement', { ...movement, description });
    await callAs(admin, 'saveStudioProgram', { ...program, description });

    await loadStarterPrograms(new Date());
    expect(await stored('movements', movement.id)).toMatchObject({ description });
    expect(await stored('programs', program.id)).toMatchObject({ description });
  });
});

describe('a studio program', () => {
  test('saves at full size, and stays archived through an edit', async () => {
    const draft = programDraft({ days: fullDays(), level: 'advanced' });
    await callAs(admin, 'saveStudioProgram', draft);
    await callAs(admin, 'setProgramArchived', { id: draft.id, archived: true });
    await callAs(admin, 'saveStudioProgram', draft);
    expect(await stored('programs', draft.id)).toMatchObject({
      ...draft,
      ownerId: null,
      archived: true,
    });
  });

  test('may name only movements that exist', async () => {
    const days = [{ items: [{ movementId: 'levitation', sets: 1, reps: 1 }] }];
    await expect(callAs(admin, 'saveStudioProgram', programDraft({ days }))).rejects.toThrow(
      'programMovementUnknown',
    );
  });

  test('cannot take the place of a member’s own', async () => {
    const own = await addOwnProgram(await addUser());
    await expect(callAs(admin, 'saveStudioProgram', own)).rejects.toThrow('forbidden');
    await expect(
      callAs(admin, 'setProgramArchived', { id: own.id, archived: true }),
    ).rejects.toThrow('forbidden');
    expect(await stored('programs', own.id)).toEqual(own);
  });
});

test('a movement needs files of its own, and drops those that it replaces', async () => {
  const id = uniqueId('movement');
  const [videoUrl, thumbnailUrl, retake] = ['video', 'thumbnail', 'retake'].map(
    (file) => `studio/movements/${id}/${file}`,
  );
  const movement = { ...STARTER_MOVEMENTS['cat-cow'], id, videoUrl, thumbnailUrl };
  const save = (changes = {}) => callAs(admin, 'saveMovement', { ...movement, ...changes });
  await expect(save()).rejects.toThrow('fileMissing');

  const clip = readFileSync('content/movements/clips/cat-cow.mp4');
  await storeFile(videoUrl, 'video', clip);
  await storeFile(thumbnailUrl, 'picture', readFileSync('content/movements/clips/cat-cow.jpg'));
  await expect(save({ videoUrl: thumbnailUrl })).rejects.toThrow('fileKindRefused');
  await save();

  await storeFile(retake, 'video', clip);
  await save({ videoUrl: retake });
  expect(await stored('movements', id)).toMatchObject({ videoUrl: retake, archived: false });
  expect(await findFile(videoUrl)).toBeUndefined();
});
