import { toIcs } from './calendar-event';

const start = new Date('2027-03-30T16:00:00Z');
const event = {
  id: 'a',
  title: 'Mat',
  location: '',
  notes: '',
  startDate: start,
  endDate: new Date('2027-03-30T16:50:00Z'),
};

test('times are in UTC, so every calendar places the class correctly', () => {
  expect(toIcs(event, start)).toContain('DTSTART:20270330T160000Z\r\nDTEND:20270330T165000Z');
});

test('a title stays one text value, however it is written', () => {
  const title = `Mat; sırt, bel\r\nEND:VEVENT ${'ğ'.repeat(60)}`;
  const file = toIcs({ ...event, title }, start);
  expect(file.split('\r\n').every((line) => Buffer.byteLength(line) <= 75)).toBe(true);
  expect(file.replaceAll('\r\n ', '')).toContain(
    `SUMMARY:Mat\\; sırt\\, bel\\nEND:VEVENT ${'ğ'.repeat(60)}\r\n`,
  );
});
