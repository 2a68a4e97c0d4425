import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { CalendarEvent } from './calendar-event';

/** Opens the phone's own dialog, so Denge needs no access to the calendar. */
export async function addToCalendar({ id: _id, ...event }: CalendarEvent): Promise<void> {
  await createEventInCalendarAsync(event);
}
