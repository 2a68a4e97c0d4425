import clamp from 'lodash/clamp';

import { studioFolder } from '@/domain/media/paths';
import { announcementLink } from '@/domain/news/links';
import type { Announcement } from '@/domain/news/records';

import { broadcast, retract } from './broadcast';
import { deleteEach } from './each-page';
import { announcementMessage } from './messages';
import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read } from '../core/store';
import { keepOnly, readFile, removeFolder, requireFile } from '../media/files';

const IMAGE_RATIO = { tallest: 9 / 16, widest: 3 };

export async function describePicture(
  folder: string,
  path: string | null,
): Promise<Pick<Announcement, 'blurhash' | 'imageRatio'>> {
  if (!path) return { blurhash: null, imageRatio: null };
  const { blurhash } = await requireFile(folder, path);
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(await readFile(path)).metadata();
  return { blurhash, imageRatio: clamp(width / height, IMAGE_RATIO.tallest, IMAGE_RATIO.widest) };
}

export const saveAnnouncement: Handler<'saveAnnouncement'> = async (draft, { caller, now }) => {
  const reference = collection('announcements').doc(draft.id);
  const folder = studioFolder('announcements', draft.id);
  const picture = await describePicture(folder, draft.imageUrl);

  const { notified } = await db.runTransaction(async (transaction) => {
    const announcement: Announcement = {
      publishedAt: now,
      notified: false,
      ...(await read(reference, transaction)),
      ...draft,
      ...picture,
    };
    transaction.set(reference, announcement);
    return announcement;
  });
  await keepOnly(folder, [draft.imageUrl]);
  if (notified) return;

  await broadcast(reference, announcementMessage(draft), (user) => user.id !== caller.id);
};

export const deleteAnnouncement: Handler<'deleteAnnouncement'> = async ({ id }) => {
  await collection('announcements').doc(id).delete();
  await Promise.all([
    retract(announcementLink(id)),
    deleteEach(collection('newsReads').where('announcementId', '==', id)),
    removeFolder(studioFolder('announcements', id)),
  ]);
};
