import { mdiCheckAll } from '@mdi/js';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { Screen } from '@/components/patterns/screen';
import { IconButton } from '@/components/primitives/icon-button';
import { Segmented } from '@/components/primitives/segmented';
import { useAction } from '@/components/use-action';
import { useOnline } from '@/services/connectivity';
import { type ScreenParams, useParams } from '@/services/navigation';
import { useNotificationPermission } from '@/services/push/permission';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { markRead } from './inbox-source';
import { NotificationList } from './notification-list';
import { PermissionBanner } from './permission-banner';
import { useHasUnread, useNotifications } from './use-inbox';
import { NewsFeed } from '../news/news-feed';
import { markNewsRead, useAnnouncements, useUnreadNews } from '../news/use-announcements';

const VIEWS = ['notifications', 'news'] as const;

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation<NavigationProp<ScreenParams, 'Inbox'>>();
  const view = useParams<'Inbox'>()?.view === 'news' ? 'news' : 'notifications';
  const show = (next: typeof view): void => navigation.setParams({ view: next });
  const userId = useProfile().id;
  const online = useOnline();
  const permission = useNotificationPermission();

  const notifications = useNotifications();
  const announcements = useAnnouncements();
  const unreadNews = useUnreadNews(announcements);
  const hasUnread = useHasUnread();
  const unread = {
    notifications: notifications.data?.filter(({ read }) => !read).length ?? 0,
    news: unreadNews.length,
  };

  const markAllRead = useAction(async () => {
    await Promise.all([markRead(notifications.data ?? []), markNewsRead(userId, unreadNews)]);
    // The phone marks what it has loaded, also offline. Only the server knows of the rest.
    if (notifications.hasMore && online) await callServer('markInboxRead', {});
    showToast(t('allRead'));
  });

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={mdiCheckAll}
          label={t('markAllRead')}
          disabled={!hasUnread && unread.notifications + unread.news === 0}
          onPress={markAllRead.run}
        />
      }
      pinned={
        <Segmented
          value={view}
          onChange={show}
          options={VIEWS.map((value) => ({
            value,
            label: [t(`views.${value}`), unread[value]].filter(Boolean).join(' · '),
          }))}
        />
      }
    >
      {view === 'news' ? (
        <NewsFeed
          announcements={announcements}
          unread={unreadNews}
          onShowNotifications={() => show('notifications')}
        />
      ) : (
        <>
          {permission === 'askable' && <PermissionBanner />}
          <NotificationList pages={notifications} onShowNews={() => show('news')} />
        </>
      )}
    </Screen>
  );
}
