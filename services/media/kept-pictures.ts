import { mediaStore } from '@/services/media/media-store';

import { deviceFolder } from './device-folder';
import type { LocalFile } from './media-store-type';

const unsent = deviceFolder('unsent');

/** Holds a picked picture across restarts until it is sent. `MediaImage` shows it meanwhile. */
export function keepPicture(path: string, picture: LocalFile): Promise<void> {
  return unsent.copyIn(path, picture.uri);
}

export const keptPictureUri = unsent.uriOf;
export const dropKeptPicture = unsent.remove;

/** Safe to repeat: a picture that fails stays kept, and one that has gone is not sent again. */
export async function sendKeptPicture(path: string): Promise<void> {
  const uri = await unsent.uriOf(path);
  if (!uri) return;
  await mediaStore.put(path, { uri, kind: 'picture' });
  await unsent.remove(path);
}
