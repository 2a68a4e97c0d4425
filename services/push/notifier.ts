import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { PushMessage } from '@/domain/notifications/message';

import type { Notifier } from './push-types';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, or an older plan could add its reminders after a newer one, or after sign-out. */
async function inTurn(change: () => Promise<unknown>): Promise<void> {
  lastChange = lastChange.then(change, change);
  await lastChange;
}

function post(
  { id, title, body, link, at }: PushMessage & { at?: Date },
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { link, dueAt: at?.getTime() ?? 0 } },
    trigger,
  });
}

/** Spares what others have scheduled, and a reminder that is due but that Android has yet to show. */
async function cancelPlanned(): Promise<void> {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (Number(content.data?.dueAt) > Date.now())
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export const notifier: Notifier = {
  openSettings,

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  ask: async () => ((await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied'),

  nameChannels: (names) =>
    inTurn(async () => {
      const { HIGH, DEFAULT } = Notifications.AndroidImportance;
      await Notifications.setNotificationChannelAsync('classes', {
        name: names.classes,
        importance: HIGH,
      });
      await Notifications.setNotificationChannelAsync('news', {
        name: names.news,
        importance: DEFAULT,
      });
    }),

  async show(message) {
    if ((await notifier.permission()) !== 'granted') return false;
    await inTurn(() => post(message, { channelId: message.topic }));
    return true;
  },

  schedule: (messages) =>
    inTurn(async () => {
      await cancelPlanned();
      if ((await notifier.permission()) !== 'granted') return;
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Promise.all(
        messages.map((message) =>
          post(message, { type, date: message.at, channelId: message.topic }),
        ),
      );
    }),

  onTap(handler) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(link);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  clear: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
