import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import { notifier } from '@/services/push/notifier';
import { askForNotifications, useNotificationPermission } from '@/services/push/permission';

/** Shows while this device may not notify, with the way to change that. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common']);
  const permission = useNotificationPermission();
  const { openSettings } = notifier;

  if (permission === 'askable') {
    return (
      <Notice
        tone="brand"
        icon={mdiBellRingOutline}
        message={t('permission.askable')}
        action={{ label: t('permission.allow'), onPress: askForNotifications }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="amber"
      icon={mdiBellOffOutline}
      message={t(openSettings ? 'permission.denied' : 'permission.deniedInBrowser')}
      action={openSettings && { label: t('common:openSettings'), onPress: openSettings }}
    />
  );
}
