import { requestState } from '@/domain/booking/states';

import { playDemoWeeks } from './booking';

jest.mock('@/functions/src/core/firebase', () => ({}));

const THROUGH_A_WEEK = Array.from(
  { length: 14 },
  (_, step) => new Date(Date.UTC(2027, 0, 4, step * 13, 10)),
);

test.each(THROUGH_A_WEEK)('loaded at %p, the demo logins are as described', async (now) => {
  const studio = await playDemoWeeks(now);
  expect(studio.get('packages', 'elif-package')).toMatchObject({
    totalSessions: 10,
    usedSessions: 3,
  });
  expect(studio.get('packages', 'can-package')).toMatchObject({
    totalSessions: 10,
    usedSessions: 10,
  });
  expect(
    new Set(studio.all('appointmentRequests').map((request) => requestState(request, now))),
  ).toEqual(new Set(['pending', 'approved', 'declined', 'withdrawn', 'expired']));
});
