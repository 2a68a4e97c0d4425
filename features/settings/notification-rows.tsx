import { mdiBullhornOutline, mdiCalendarClockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/patterns/rows';
import { useAction } from '@/components/use-action';
import { updateRecord } from '@/services/outbox/outbox';
import { askForNotifications, useNotificationPermission } from '@/services/push/permission';
import { useProfile } from '@/services/session/profile';

import { PermissionBanner } from '../inbox/permission-banner';

export function NotificationRows(): ReactElement {
  const { t } = useTranslation('account');
  const { id, pushOptIn, newsOptIn } = useProfile();
  const permission = useNotificationPermission();
  const flip = useAction(async (field: 'pushOptIn' | 'newsOptIn', on: boolean) => {
    await updateRecord('users', id, { [field]: on });
    if (on && permission === 'askable') void askForNotifications();
  });

  return (
    <>
      <RowGroup caption={t('settings.notifications')}>
        <SwitchRow
          icon={mdiCalendarClockOutline}
          title={t('settings.classNotifications')}
          subtitle={t('settings.classNotificationsHint')}
          on={pushOptIn}
          onChange={(on) => flip.run('pushOptIn', on)}
        />
        <SwitchRow
          icon={mdiBullhornOutline}
          title={t('settings.newsNotifications')}
          subtitle={t('settings.newsNotificationsHint')}
          on={newsOptIn}
          onChange={(on) => flip.run('newsOptIn', on)}
        />
      </RowGroup>
      <PermissionBanner />
    </>
  );
}
