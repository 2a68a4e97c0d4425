import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { Refusal } from '@/domain/refusal';

import type { CalendarEvent } from './calendar-event';

/** Opens the phone's own dialog. Only iOS 16 wants access to the calendar for that. */
export async function addToCalendar({ id: _id, ...event }: CalendarEvent): Promise<void> {
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted)
    throw new Refusal('calendarDenied');
  await createEventInCalendarAsync(event);
}
