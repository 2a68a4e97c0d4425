import { mdiBullhorn } from '@mdi/js';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaImage } from '@/components/media/media-image';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { announcementLink } from '@/domain/news/links';
import type { Announcement } from '@/domain/news/records';
import { useFormat } from '@/localization/use-format';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { useProfile } from '@/services/session/profile';

import { markNewsRead } from './use-announcements';
import { markReadByLink } from '../inbox/inbox-source';

function Article({ announcement }: { announcement: Announcement }): ReactElement {
  const format = useFormat();
  const userId = useProfile().id;
  useEffect(() => {
    void markNewsRead(userId, [announcement]);
    markReadByLink(userId, announcementLink(announcement.id));
  }, [userId, announcement]);

  const { title, body, imageUrl, blurhash, imageRatio, publishedAt } = announcement;
  return (
    <>
      {imageRatio !== null && (
        <MediaImage
          path={imageUrl}
          size="full"
          blurhash={blurhash}
          icon={mdiBullhorn}
          tone="amber"
          className="w-full rounded-card"
          style={{ aspectRatio: imageRatio }}
        />
      )}
      <Card className="gap-2">
        <Text variant="caption" color="muted">
          {format.dateTime(publishedAt, 'long')}
        </Text>
        <Text variant="figure" role="heading">
          {format.content(title)}
        </Text>
        <Text selectable>{format.content(body)}</Text>
      </Card>
    </>
  );
}

export function AnnouncementScreen(): ReactElement {
  const { t } = useTranslation('news');
  const live = useRecord('announcements', useParams<'Announcement'>().announcementId);
  return (
    <Screen title={t('studioNews')}>
      <Loaded live={live} skeleton={[200, 240]}>
        {(announcement) => (announcement ? <Article announcement={announcement} /> : <Gone />)}
      </Loaded>
    </Screen>
  );
}
