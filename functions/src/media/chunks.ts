import type { DocumentReference } from 'firebase-admin/firestore';
import inGroups from 'lodash/chunk';
import range from 'lodash/range';

import { db } from '../core/firebase';

/** A Firestore document holds 1 MiB, and a request 10. */
export const CHUNK_BYTES = 960 * 1024;
const CHUNKS_PER_REQUEST = 4;

const chunkAt = (key: string, index: number): DocumentReference =>
  db.collection('mediaChunks').doc(`${key}-${index}`);

/** The chunks that hold the bytes from `start` up to `end`, a request's worth at a time. */
function groupsFor(start: number, end: number): number[][] {
  const indexes = range(Math.floor(start / CHUNK_BYTES), Math.ceil(end / CHUNK_BYTES));
  return inGroups(indexes, CHUNKS_PER_REQUEST);
}

export async function writeChunks(key: string, bytes: Buffer): Promise<void> {
  for (const group of groupsFor(0, bytes.length)) {
    const batch = db.batch();
    for (const index of group) {
      const offset = index * CHUNK_BYTES;
      batch.set(chunkAt(key, index), { bytes: bytes.subarray(offset, offset + CHUNK_BYTES) });
    }
    await batch.commit();
  }
}

/** Reads no further than its consumer asks, so a player that seeks away costs little. */
export async function* readChunks(key: string, start: number, end: number): AsyncGenerator<Buffer> {
  let offset = start - (start % CHUNK_BYTES);
  for (const group of groupsFor(start, end)) {
    for (const chunk of await db.getAll(...group.map((index) => chunkAt(key, index)))) {
      const bytes: Buffer | undefined = chunk.get('bytes');
      if (!bytes) throw new Error(`The chunk ${chunk.id} was removed while it was being read.`);
      yield bytes.subarray(Math.max(0, start - offset), end - offset);
      offset += CHUNK_BYTES;
    }
  }
}

export function chunksOf(key: string, length: number): DocumentReference[] {
  return groupsFor(0, length).flatMap((group) => group.map((index) => chunkAt(key, index)));
}
