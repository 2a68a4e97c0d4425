import { type CalendarEvent, toIcs } from './calendar-event';

export async function addToCalendar(event: CalendarEvent): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(toIcs(event, new Date()))}`;
  link.download = 'denge.ics';
  link.click();
}
