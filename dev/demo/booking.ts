import { addDays } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';
import { writeAll } from '@/functions/src/core/store';

import { LOGINS } from '../logins';
import { MEMBERS } from './people';

export async function seedBooking(now: Date): Promise<void> {
  const today = studioDate(now);
  await writeAll(
    'packages',
    MEMBERS.map(({ id }) => ({
      id: `${id}-package`,
      memberId: id,
      name: 'Reformer 10',
      totalSessions: 10,
      usedSessions: id === LOGINS.empty.id ? 10 : 3,
      startDate: addDays(today, -32),
      endDate: addDays(today, 58),
      price: 900_000,
      currency: 'TRY' as const,
      createdAt: now,
    })),
  );
}
