import { Refusal } from '../../refusal';
import { studioDate } from '../../time/studio-time';
import type { BookingInput } from '../contracts';
import type { Instructor } from '../records';
import { comingClassesOf } from './class-changes';
import type { Desk, Person } from './desk';
import { pendingRequests, turnDown } from './line';
import { requireManager, teachingInstructor } from './lookups';

/** No hours until they give their own: members are never offered a time that nobody agreed to. */
const NEWCOMER: Omit<Instructor, 'id' | 'name' | 'active'> = {
  privateType: 'reformer',
  privateMinutes: 50,
  workingHours: [],
  daysOff: [],
};

export async function setAvailability(
  desk: Desk,
  { instructorId, daysOff, ...hours }: BookingInput<'setAvailability'>,
): Promise<void> {
  requireManager(desk, { instructorId });
  const comingDaysOff = [...new Set(daysOff)].filter((date) => date >= studioDate(desk.now)).sort();
  desk.put('instructors', {
    ...(await teachingInstructor(desk, instructorId)),
    ...hours,
    daysOff: comingDaysOff,
  });
}

export async function changeTeaching(
  desk: Desk,
  { id, name }: Person,
  teaches: boolean,
): Promise<void> {
  const known = await desk.get('instructors', id);
  if (teaches === (known?.active ?? false)) return;
  if (!teaches) {
    if ((await comingClassesOf(desk, id)).length > 0) throw new Refusal('handOverFirst');
    const waiting = await pendingRequests(
      desk,
      ['instructorId', '==', id],
      ['preferredStart', '>', desk.now],
    );
    for (const request of waiting) await turnDown(desk, request, '');
  }
  desk.put('instructors', { ...NEWCOMER, ...known, id, name, active: teaches });
}
