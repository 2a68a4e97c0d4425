import fc from 'fast-check';

import { planReminders } from './reminders';
import { HOUR_MS, MINUTE_MS } from '../time/calendar-date';

// Night is judged by the phone's clock, so these times are local, whatever zone the tests run in.
const march = (dayAndTime) => new Date(`2027-03-${dayAndTime.replace(' ', 'T')}:00`);
const longBefore = march('01 12:00');

function seat(startsAt, details = {}) {
  const freeCancelUntil = new Date(startsAt.getTime() - 12 * HOUR_MS);
  return { status: 'booked', startsAt, freeCancelUntil, createdAt: longBefore, ...details };
}

const planFor = (booking, now = longBefore) =>
  Object.fromEntries(planReminders([booking], now).map(({ kind, at }) => [kind, at]));

test.each([
  ['10 21:00', '10 08:00', '10 19:00'],
  ['10 20:45', '10 08:00', '10 18:45'],
  ['10 20:30', '09 21:00', '10 18:30'],
  ['10 19:00', '09 21:00', '10 17:00'],
  ['10 12:00', '09 21:00', '10 10:00'],
  ['10 09:00', '09 20:00', '10 08:00'],
  ['10 07:30', '09 18:30', '09 21:00'],
])('a class on %s warns of its deadline on %s, and of itself on %s', (start, deadline, soon) => {
  expect(planFor(seat(march(start)))).toEqual({
    freeCancelEnds: march(deadline),
    classSoon: march(soon),
  });
});

test('what is past, cancelled or attended is left out', () => {
  const start = march('10 19:00');
  expect(planFor(seat(start), march('10 09:00'))).toEqual({ classSoon: march('10 17:00') });
  expect(planFor(seat(start), march('10 17:00'))).toEqual({});
  expect(planFor(seat(start, { status: 'cancelled' }))).toEqual({});
  expect(planFor(seat(start, { status: 'attended' }))).toEqual({});
});

test('no deadline is announced for a late booking, even on a slow clock, or for a moved class', () => {
  const start = march('10 19:00');
  const late = seat(start, { createdAt: march('10 12:00'), freeCancelUntil: march('10 13:00') });
  expect(Object.keys(planFor(late, march('10 11:58')))).toEqual(['classSoon']);
  expect(Object.keys(planFor(seat(start, { freeCancelUntil: start })))).toEqual(['classSoon']);
});

test('every reminder comes by day and in good time, and the soonest are the ones kept', () => {
  const minutesAhead = fc.array(fc.integer({ min: 3000, max: 600_000 }), {
    maxLength: 45,
    size: 'max',
  });
  fc.assert(
    fc.property(minutesAhead, (offsets) => {
      const seats = offsets.map((ahead) => seat(new Date(+longBefore + ahead * MINUTE_MS)));
      const plan = planReminders(seats, longBefore);
      const all = seats.flatMap((booking) => Object.values(planFor(booking)));
      expect(all).toHaveLength(2 * seats.length);
      expect(plan.map(({ at }) => at)).toEqual(all.sort((a, b) => a - b).slice(0, 60));
      expect(plan.filter(({ at }) => at.getHours() < 8 || at.getHours() >= 22)).toEqual([]);
      expect(plan.filter(({ at, deadline }) => deadline - at < 45 * MINUTE_MS)).toEqual([]);
    }),
    { seed: 7 },
  );
});
