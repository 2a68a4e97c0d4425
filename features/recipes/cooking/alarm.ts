import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Vibration } from 'react-native';

import { i18n } from '@/localization/i18n';

import type { Alarm } from './alarm-type';

const CHANNEL = 'cooking-timers';

async function schedule(...[date, message]: Parameters<Alarm['remindAt']>): Promise<string | null> {
  await setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('cooking.timers', { ns: 'recipes' }),
    importance: AndroidImportance.HIGH,
  });
  if (!(await requestPermissionsAsync()).granted || date <= new Date()) return null;
  return scheduleNotificationAsync({
    content: { ...message, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
}

export const alarm: Alarm = {
  remindAt(at, message) {
    const scheduled = schedule(at, message);
    return () => void scheduled.then((id) => (id ? cancelScheduledNotificationAsync(id) : null));
  },

  ring() {
    Vibration.vibrate([0, 600, 600], true);
    return () => Vibration.cancel();
  },
};
