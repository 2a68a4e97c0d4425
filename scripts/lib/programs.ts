import { existsSync } from 'node:fs';
import path from 'node:path';

export function findProgram(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

/** The installed Firebase CLI comes first: it already has its Firestore emulator. */
export function firebaseCommand(...args: string[]): [string, string[]] {
  return findProgram('firebase')
    ? ['firebase', args]
    : ['npx', ['--yes', 'firebase-tools@14', ...args]];
}
