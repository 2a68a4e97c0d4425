import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { isWanted, type PushMessage } from '@/domain/notifications/message';
import { notifier } from '@/services/push/notifier';
import { useOfferOnPhone } from '@/services/push/permission';
import { pushService } from '@/services/push/push-service';
import { useProfile } from '@/services/session/profile';
import { onSignOut } from '@/services/session/session';

import { setBackgroundChecks } from './background-task';
import { markReadByLink } from './inbox-source';
import { useClassReminders } from './use-class-reminders';
import { useFollowLink } from './use-follow-link';

onSignOut(() => Promise.all([notifier.clear(), setBackgroundChecks(false)]));

/** Raises messages and reminders, and opens what is tapped. It goes after the navigator, and draws nothing. */
export function NotificationCentre(): null {
  const { t } = useTranslation('inbox');
  const profile = useProfile();
  const followLink = useFollowLink();

  const open = (link: string): void => {
    followLink(link);
    markReadByLink(profile.id, link);
  };
  const raise = async (message: PushMessage): Promise<void> => {
    if (!isWanted(message, profile) || (await notifier.show(message).catch(console.warn))) return;
    showToast(`${message.title}\n${message.body}`, {
      label: t('open'),
      onPress: () => open(message.link),
    });
  };
  const onMessage = useEffectEvent(raise);
  const onTap = useEffectEvent(open);

  useEffect(() => {
    notifier.nameChannels?.(t('channels', { returnObjects: true })).catch(console.warn);
  }, [t]);
  useEffect(() => pushService.onReceive((message) => void onMessage(message)), []);
  useEffect(() => notifier.onTap((link) => onTap(link)), []);
  useEffect(() => void setBackgroundChecks(true).catch(console.warn), []);
  useClassReminders(raise);
  // Staff have requests to hear of from the start. A member is asked on their first request or booking.
  useOfferOnPhone(profile.role !== 'member' && profile.pushOptIn);
  return null;
}
