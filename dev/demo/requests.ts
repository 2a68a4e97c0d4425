import type { BookingInput } from '@/domain/booking/contracts';
import {
  approveRequest,
  declineRequest,
  requestAppointment,
  withdrawRequest,
} from '@/domain/booking/desk/requests';
import type { ClassSession } from '@/domain/booking/records';
import { addDays, HOUR_MS, weekdayOf } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';

import { LOGINS } from '../logins';
import type { MemoryStudio } from '../memory-studio';
import { DENIZ, OTHER_MEMBERS, type Person, SELIN } from './people';
import { asMember } from './regulars';

type Target = BookingInput<'requestAppointment'>['target'];

/** Requests in every state. The one that is approved is the demo member's third session. */
export async function sendRequests(
  studio: MemoryStudio,
  now: Date,
  classes: Record<'flow' | 'mat' | 'duet', ClassSession>,
): Promise<void> {
  const elif = LOGINS.member;
  const selin = { ...SELIN, role: 'instructor' as const };
  const [isil, mert, zeynep] = OTHER_MEMBERS as [Person, Person, Person];

  const slot = (who: Person, daysAhead: number, time: string): Target => {
    const date = addDays(studioDate(now), daysAhead);
    const works = studio
      .get('instructors', who.id)
      ?.workingHours.some(({ weekday }) => weekday === weekdayOf(date));
    return works
      ? { instructorId: who.id, startsAt: studioInstant(date, time) }
      : slot(who, daysAhead + 1, time);
  };
  const ask = (
    who: Person,
    requestId: string,
    hoursAgo: number,
    target: Target,
    note = '',
  ): Promise<void> => {
    studio.now = new Date(now.getTime() - hoursAgo * HOUR_MS);
    return studio.act(asMember(who), requestAppointment, { requestId, target, note });
  };

  await ask(elif, 'elif-expired', 400, slot(DENIZ, -14, '15:00'));
  await ask(elif, 'elif-withdrawn', 260, slot(SELIN, -8, '14:00'));
  await studio.act(asMember(elif), withdrawRequest, { requestId: 'elif-withdrawn' });
  await ask(elif, 'elif-declined', 150, slot(SELIN, -3, '09:00'));
  await studio.act(selin, declineRequest, {
    requestId: 'elif-declined',
    reason: 'I am at a workshop that morning. Would an evening class suit you?',
  });
  await ask(elif, 'elif-approved', 26, { classId: classes.flow.id });
  await studio.act(selin, approveRequest, { requestId: 'elif-approved' });

  await ask(
    mert,
    'mert-private',
    20,
    slot(SELIN, 1, '11:00'),
    'Could we work on shoulder mobility?',
  );
  await ask(zeynep, 'zeynep-line', 9, { classId: classes.duet.id });
  await ask(isil, 'isil-mat', 4, { classId: classes.mat.id });
  await ask(
    elif,
    'elif-pending',
    2,
    slot(DENIZ, 2, '11:00'),
    'A gentle one, please: my lower back is stiff.',
  );
}
