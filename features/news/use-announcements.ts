import { type Announcement, personalId } from '@/domain/news/records';
import { useCollection } from '@/services/live/use-live';
import { type Pages, usePages } from '@/services/live/use-pages';
import { saveRecord } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';

export function useAnnouncements(): Pages<Announcement> {
  return usePages('announcements', { orderBy: ['publishedAt', 'desc'], limit: 15 });
}

/** What was published before someone joined is not news to them. */
export function useUnreadNews({ data = [], limit }: Pages<Announcement>): Announcement[] {
  const profile = useProfile();
  const marks = useCollection('newsReads', {
    where: [['userId', '==', profile.id]],
    orderBy: ['publishedAt', 'desc'],
    limit,
  }).data;
  return data.filter(
    ({ id, publishedAt }) =>
      publishedAt > profile.createdAt && marks?.every((mark) => mark.announcementId !== id),
  );
}

export async function markNewsRead(userId: string, announcements: Announcement[]): Promise<void> {
  await Promise.all(
    announcements.map(({ id, publishedAt }) =>
      saveRecord('newsReads', {
        id: personalId(id, userId),
        userId,
        announcementId: id,
        publishedAt,
      }),
    ),
  );
}
