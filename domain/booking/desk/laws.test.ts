import fc from 'fast-check';

import { brokenLaws, callFor, moveArbitrary } from '@/test/support/booking-laws';
import { admin, instructors, members, smallStudio } from '@/test/support/memory-booking';

import { Refusal } from '../../refusal';
import { HOUR_MS } from '../../time/calendar-date';

test('no sequence of actions breaks a count, and an action sent twice does nothing more', async () => {
  const succeeded = new Set();
  const refused = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(moveArbitrary, { minLength: 60, maxLength: 60 }), async (moves) => {
      const studio = smallStudio(4);
      const all = (book) => studio.all(book);
      const snapshot = () =>
        JSON.stringify([[...studio.books.keys()].map(all), studio.events.length]);

      for (const [index, move] of moves.entries()) {
        studio.now = new Date(studio.now.getTime() + (move.dice[0] % 4) * HOUR_MS);
        const call = callFor(move, {
          id: `move${index}`,
          now: studio.now,
          all,
          admin,
          members,
          instructors,
        });
        const send = () =>
          studio.call(...call).then(
            () => succeeded.add(call[1]),
            (error) => {
              if (!(error instanceof Refusal)) throw error;
              refused.add(error.code);
            },
          );
        await send();
        expect(brokenLaws(all)).toEqual([]);
        if (move.twice) {
          const once = snapshot();
          await send();
          expect(snapshot()).toBe(once);
        }
      }
    }),
    { seed: 20270107, numRuns: 100 },
  );

  // The runs prove little unless they reach the cases that matter.
  expect(succeeded.size).toBe(16);
  expect([...refused]).toEqual(
    expect.arrayContaining([
      'noSessionsOrSeats',
      'memberBusy',
      'instructorClash',
      'cancellationNowLate',
      'countOutOfRange',
      'capacityBelowSeats',
    ]),
  );
});
