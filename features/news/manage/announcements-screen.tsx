import { mdiBullhorn } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaImage } from '@/components/media/media-image';
import { Row } from '@/components/patterns/rows';
import { useFormat } from '@/localization/use-format';

import { useAnnouncements } from '../use-announcements';
import { useNewsDates } from '../use-news-dates';
import { PublicationList } from './publication-list';

export function AnnouncementsScreen(): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  const dates = useNewsDates();
  const navigation = useNavigation();
  const announcements = useAnnouncements();
  return (
    <PublicationList
      kind="announcement"
      icon={mdiBullhorn}
      pages={announcements}
      onAdd={() => navigation.navigate('AnnouncementEditor')}
    >
      {(announcement) => (
        <Row
          key={announcement.id}
          title={format.content(announcement.title)}
          subtitle={dates.published(announcement)}
          badge={
            announcement.notified ? undefined : { label: t('manage.unfinished'), tone: 'amber' }
          }
          leading={
            <MediaImage
              path={announcement.imageUrl}
              blurhash={announcement.blurhash}
              icon={mdiBullhorn}
              tone="amber"
              className="h-14 w-14 rounded-2xl"
            />
          }
          onPress={() =>
            navigation.navigate('AnnouncementEditor', { announcementId: announcement.id })
          }
        />
      )}
    </PublicationList>
  );
}
