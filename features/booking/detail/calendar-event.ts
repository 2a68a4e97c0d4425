export interface CalendarEvent {
  id: string;
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

/** A line may hold 75 bytes, and a character takes up to four. */
const CHARACTERS_PER_LINE = 18;

const stamp = (instant: Date): string => instant.toISOString().replace(/[-:]|\.\d+/g, '');

function textLine(name: string, text: string): string {
  const escaped = text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
  const line = `${name}:${escaped}`;
  if (new TextEncoder().encode(line).length <= 75) return line;
  return line.match(new RegExp(`.{1,${CHARACTERS_PER_LINE}}`, 'gsu'))?.join('\r\n ') ?? '';
}

/** The event as an iCalendar file (RFC 5545). */
export function toIcs(event: CalendarEvent, now: Date): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Denge//Classes//EN',
    'BEGIN:VEVENT',
    textLine('UID', event.id),
    `DTSTAMP:${stamp(now)}`,
    `DTSTART:${stamp(event.startDate)}`,
    `DTEND:${stamp(event.endDate)}`,
    textLine('SUMMARY', event.title),
    textLine('LOCATION', event.location),
    textLine('DESCRIPTION', event.notes),
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
