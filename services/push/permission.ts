import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';

import { pushService } from '@/services/push/push-service';

import { notifier } from './notifier';
import type { Permission } from './push-types';
import { loadValue, saveValue, storageKey } from '../storage';

const OFFERED_KEY = storageKey('notifications-offered');

const usePermission = create<{ permission?: Permission }>(() => ({}));

async function refresh(): Promise<void> {
  usePermission.setState({ permission: await notifier.permission() });
}

/** Undefined for a moment at the start. It follows a change made in the system's settings. */
export function useNotificationPermission(): Permission | undefined {
  useEffect(() => {
    void refresh();
    const subscription = AppState.addEventListener('change', refresh);
    return () => subscription.remove();
  }, []);
  return usePermission(({ permission }) => permission);
}

export async function askForNotifications(): Promise<void> {
  await pushService.register();
  await refresh();
}

/** For a moment when notifications are of plain use. It asks once on a device, and never nags. */
export async function offerNotifications(): Promise<void> {
  if ((await notifier.permission()) !== 'askable' || (await loadValue(OFFERED_KEY))) return;
  await saveValue(OFFERED_KEY, true);
  await askForNotifications();
}

/** Makes the offer with no tap behind it, which a browser does not allow. */
export function useOfferOnPhone(useful: boolean): void {
  useEffect(() => {
    if (useful && Platform.OS !== 'web') offerNotifications().catch(console.warn);
  }, [useful]);
}
