import { addDays, daysBetween, localDate, localNoon, mondayOf, weekOf } from './calendar-date';
import { studioDate, studioInstant, studioTime, studioWeek } from './studio-time';

test('the studio day starts three hours before the UTC day', () => {
  expect(studioDate(new Date('2027-01-06T20:59:59Z'))).toBe('2027-01-06');
  expect(studioDate(new Date('2027-01-06T21:00:00Z'))).toBe('2027-01-07');
});

test.each(['2027-03-23', '2027-03-30'])('19:00 on %s ignores European summer time', (date) => {
  const start = studioInstant(date, '19:00');
  expect(start.toISOString()).toBe(`${date}T16:00:00.000Z`);
  expect(studioTime(start)).toBe('19:00');
});

test('a week runs Monday to Sunday, across a new year too', () => {
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  expect(weekOf('2027-01-04').at(-1)).toBe('2027-01-10');
  expect(studioWeek('2027-01-07').until.toISOString()).toBe('2027-01-10T21:00:00.000Z');
});

test('day arithmetic knows leap years', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test('a date survives the trip through a local Date', () => {
  expect(localDate(localNoon('2027-03-28'))).toBe('2027-03-28');
});
