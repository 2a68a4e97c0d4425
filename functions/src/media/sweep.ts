import { placeOf } from '@/domain/media/paths';
import type { MediaFile } from '@/domain/media/records';

import { erase, keepForGood } from './files';
import { db } from '../core/firebase';
import { collection, readAll } from '../core/store';

async function isInUse({ path, complete }: MediaFile): Promise<boolean> {
  const place = placeOf(path);
  if (!complete || !place) return false;
  const record = await db.doc(place.record).get();
  return JSON.stringify(record.data() ?? {}).includes(JSON.stringify(path));
}

/** Removes uploads whose form was never saved, and writes that were cut short. */
export async function removeOrphans(now: Date): Promise<void> {
  for (const file of await readAll(collection('mediaFiles').where('reviewAt', '<=', now))) {
    await ((await isInUse(file)) ? keepForGood(file) : erase(file));
  }
}
