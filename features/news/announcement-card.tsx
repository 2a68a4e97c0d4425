import { mdiBullhorn } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/media-image';
import { Badge } from '@/components/primitives/badge';
import { TouchableCard } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { tidySpaces } from '@/domain/input/text';
import type { Announcement } from '@/domain/news/records';
import { useFormat } from '@/localization/use-format';

import { useNewsDates } from './use-news-dates';

interface AnnouncementCardProps {
  announcement: Announcement;
  unread: boolean;
}

export function AnnouncementCard({ announcement, unread }: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  const navigation = useNavigation();
  const { id, imageUrl, blurhash } = announcement;
  const title = format.content(announcement.title);
  const published = useNewsDates().published(announcement);
  return (
    <TouchableCard
      flush
      label={[unread && t('new'), title, published].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Announcement', { announcementId: id })}
    >
      {imageUrl !== null && (
        <MediaImage
          path={imageUrl}
          size="full"
          blurhash={blurhash}
          icon={mdiBullhorn}
          tone="amber"
          className="aspect-video w-full"
        />
      )}
      <View className="gap-1 p-4">
        <View className="min-h-6 flex-row items-center justify-between">
          <Text variant="caption" color="muted">
            {published}
          </Text>
          {unread && <Badge label={t('new')} tone="clay" />}
        </View>
        <Text variant="heading">{title}</Text>
        <Text color="muted" numberOfLines={2}>
          {tidySpaces(format.content(announcement.body))}
        </Text>
      </View>
    </TouchableCard>
  );
}
