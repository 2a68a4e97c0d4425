import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { requireAllowedSize } from '@/domain/media/limits';
import { placeOf } from '@/domain/media/paths';
import type { MediaFile, MediaKind, MediaSize, Rendition } from '@/domain/media/records';
import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time/calendar-date';

import { chunksOf, readChunks, writeChunks } from './chunks';
import { preparePdf } from './pdf';
import { preparePicture } from './picture';
import type { Content, Prepared } from './prepared';
import { prepareVideo } from './video';
import { db } from '../core/firebase';
import { collection, read, readAll } from '../core/store';

/** How long an upload waits for the record that will refer to it. */
export const GRACE_MS = 7 * DAY_MS;

const PREPARE: Record<MediaKind, (bytes: Buffer) => Prepared | Promise<Prepared>> = {
  picture: preparePicture,
  video: prepareVideo,
  pdf: preparePdf,
};

export const chunkKey = (file: MediaFile, size: MediaSize): string => `${file.id}-${size}`;

const filesAt = (path: string): Promise<MediaFile[]> =>
  readAll(collection('mediaFiles').where('path', '==', path));

const renditionOf = ({ contentType, bytes }: Content): Rendition => ({
  contentType,
  length: bytes.length,
});

function foldersAbove(path: string): string[] {
  const names = path.split('/').slice(0, -1);
  return names.map((_, index) => names.slice(0, index + 1).join('/'));
}

/**
 * Checks, cleans and stores a file. Phones cache by path, so give a changed file a new one.
 * A `provisional` file is removed later, unless its record has come to refer to it.
 */
export async function storeFile(
  path: string,
  kind: MediaKind,
  bytes: Buffer,
  { provisional = false } = {},
): Promise<MediaFile> {
  if (!placeOf(path)?.kinds.includes(kind)) throw new Refusal('fileKindRefused');
  requireAllowedSize(kind, bytes.length);
  const id = createHash('sha256').update(`${path}\n${kind}\n`).update(bytes).digest('hex');
  const reference = collection('mediaFiles').doc(id);
  const sentBefore = await read(reference);
  if (sentBefore?.complete) return sentBefore;

  const { full, card, blurhash = null } = await PREPARE[kind](bytes);
  const file: MediaFile = {
    id,
    path,
    folders: foldersAbove(path),
    kind,
    full: renditionOf(full),
    card: card ? renditionOf(card) : null,
    blurhash,
    complete: false,
    reviewAt: new Date(Date.now() + GRACE_MS),
  };
  // The record goes first, so that the sweep can find the chunks of a write that was cut short.
  await reference.set(file);
  await writeChunks(chunkKey(file, 'full'), full.bytes);
  if (card) await writeChunks(chunkKey(file, 'card'), card.bytes);
  const stored = { ...file, complete: true, reviewAt: provisional ? file.reviewAt : null };
  await putInPlace(stored);
  return stored;
}

/** Shows the file and hides what its path held in one step, so a reader finds exactly one. */
async function putInPlace(file: MediaFile): Promise<void> {
  const files = collection('mediaFiles');
  const replaced = (await filesAt(file.path)).filter(
    ({ complete, id }) => complete && id !== file.id,
  );
  const batch = db.batch().set(files.doc(file.id), file);
  for (const old of replaced)
    batch.set(files.doc(old.id), { ...old, complete: false, reviewAt: new Date() });
  await batch.commit();
  await Promise.all(replaced.map(erase));
}

export async function findFile(path: string): Promise<MediaFile | undefined> {
  return (await filesAt(path)).find((file) => file.complete);
}

/** For a path that a form sent: the file must have arrived, in the record's own folder. */
export async function requireFile(
  folder: string,
  path: string,
  kind?: MediaKind,
): Promise<MediaFile> {
  const file = await findFile(path);
  if (!file?.folders.includes(folder)) throw new Refusal('fileMissing');
  if (kind && file.kind !== kind) throw new Refusal('fileKindRefused');
  return file;
}

export async function readFile(path: string): Promise<Buffer> {
  const file = await findFile(path);
  if (!file) throw new Refusal('fileMissing');
  return buffer(readChunks(chunkKey(file, 'full'), 0, file.full.length));
}

export async function erase(file: MediaFile): Promise<void> {
  const batch = db.batch().delete(collection('mediaFiles').doc(file.id));
  for (const size of ['full', 'card'] as const) {
    for (const chunk of chunksOf(chunkKey(file, size), file[size]?.length ?? 0))
      batch.delete(chunk);
  }
  await batch.commit();
}

export async function removeFile(path: string): Promise<void> {
  await Promise.all((await filesAt(path)).map(erase));
}

/** At any depth. */
export function filesIn(folder: string): Promise<MediaFile[]> {
  return readAll(collection('mediaFiles').where('folders', 'array-contains', folder));
}

export async function keepForGood(file: MediaFile): Promise<void> {
  if (file.complete && file.reviewAt) {
    await collection('mediaFiles').doc(file.id).update({ reviewAt: null });
  }
}

/** Removes every other file under a folder. Call it once the record is saved. */
export async function keepOnly(
  folder: string,
  paths: readonly (string | null | undefined)[],
): Promise<void> {
  const files = await filesIn(folder);
  await Promise.all(files.map((file) => (paths.includes(file.path) ? keepForGood : erase)(file)));
}

export function removeFolder(folder: string): Promise<void> {
  return keepOnly(folder, []);
}
