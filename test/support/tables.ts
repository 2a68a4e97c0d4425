import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The default exports of a folder's files: each area keeps its own part of a table. */
export function partsIn(folder) {
  return readdirSync(folder).map((file) => require(path.resolve(folder, file)).default);
}
