import { requireAllowedSize } from '@/domain/media/limits';
import { placeOf } from '@/domain/media/paths';
import { Refusal } from '@/domain/refusal';
import { deviceFolder } from '@/services/media/device-folder';
import type { MediaStore } from '@/services/media/media-store-type';
import { lengthOf } from '@/services/media/transfer';

const folder = deviceFolder('media');

/**
 * Keeps files on this device alone, so neither the server nor another phone sees them.
 * Choose it with DENGE_MEDIA_STORE=dev/services/device-media-store.
 */
export const mediaStore: MediaStore = {
  async put(path, { uri, kind }, onProgress) {
    requireAllowedSize(kind, await lengthOf(uri));
    if (!placeOf(path)?.kinds.includes(kind)) throw new Refusal('fileKindRefused');
    await folder.copyIn(path, uri);
    onProgress?.(1);
  },

  async getUrl(path) {
    const uri = await folder.uriOf(path);
    if (!uri) throw new Refusal('fileMissing');
    return uri;
  },

  remove: folder.remove,
};
