import { mdiBell, mdiBullhorn, mdiCalendarCheck, mdiMessageText, mdiPoll } from '@mdi/js';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { RowGroup } from '@/components/patterns/rows';
import { ShowMore } from '@/components/patterns/show-more';
import { IconDisc, type IconPath } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Tone } from '@/constants/tokens';
import { surveyLink } from '@/domain/news/links';
import { INBOX_LINK } from '@/domain/notifications/message';
import type { InboxNotification } from '@/domain/notifications/records';
import { studioDate, studioTime } from '@/domain/time/studio-time';
import { useDayName } from '@/localization/use-day-name';
import { useStudioToday } from '@/services/clock';
import type { Pages } from '@/services/live/use-pages';

import { markRead } from './inbox-source';
import { useFollowLink } from './use-follow-link';

function symbolOf({ topic, link }: InboxNotification): { icon: IconPath; tone: Tone } {
  if (link === INBOX_LINK) return { icon: mdiMessageText, tone: 'clay' };
  if (link.startsWith(surveyLink(''))) return { icon: mdiPoll, tone: 'water' };
  return topic === 'news'
    ? { icon: mdiBullhorn, tone: 'amber' }
    : { icon: mdiCalendarCheck, tone: 'brand' };
}

function NotificationRow({ notification }: { notification: InboxNotification }): ReactElement {
  const { t } = useTranslation('inbox');
  const followLink = useFollowLink();
  const { title, body, read, link } = notification;
  const time = studioTime(notification.createdAt);
  return (
    <Touchable
      label={[!read && t('unread'), title, body, time].filter(Boolean).join(', ')}
      className="flex-row gap-3 py-3.5"
      onPress={() => {
        followLink(link);
        void markRead([notification]);
      }}
    >
      <IconDisc {...symbolOf(notification)} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant={read ? 'body' : 'strong'} className="flex-1">
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Text variant={read ? 'caption' : 'label'} color={read ? 'muted' : 'clay'}>
              {time}
            </Text>
            {!read && <View className="h-2 w-2 rounded-full bg-clay" />}
          </View>
        </View>
        <Text variant="caption" color="muted">
          {body}
        </Text>
      </View>
    </Touchable>
  );
}

interface NotificationListProps {
  pages: Pages<InboxNotification>;
  onShowNews: () => void;
}

export function NotificationList({ pages, onShowNews }: NotificationListProps): ReactElement {
  const { t } = useTranslation('inbox');
  const dayName = useDayName(useStudioToday());
  const days = Object.entries(groupBy(pages.data, ({ createdAt }) => studioDate(createdAt)));
  return (
    <Loaded live={pages}>
      {() => (
        <>
          {days.length === 0 && (
            <EmptyState
              icon={mdiBell}
              secondIcon={mdiCalendarCheck}
              title={t('empty.title')}
              hint={t('empty.hint')}
              action={{ label: t('empty.action'), onPress: onShowNews }}
            />
          )}
          {days.map(([day, notifications]) => (
            <RowGroup key={day} caption={dayName(day, 'weekdayDayMonth')}>
              {notifications.map((notification) => (
                <NotificationRow key={notification.id} notification={notification} />
              ))}
            </RowGroup>
          ))}
          <ShowMore pages={pages} />
        </>
      )}
    </Loaded>
  );
}
