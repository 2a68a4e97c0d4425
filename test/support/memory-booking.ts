import { MemoryStudio } from '@/dev/memory-studio';
import { bookingContracts } from '@/domain/booking/contracts';
import * as bookings from '@/domain/booking/desk/bookings';
import * as classChanges from '@/domain/booking/desk/class-changes';
import * as classes from '@/domain/booking/desk/classes';
import * as teaching from '@/domain/booking/desk/instructors';
import * as ledger from '@/domain/booking/desk/ledger';
import * as requests from '@/domain/booking/desk/requests';
import * as weekly from '@/domain/booking/desk/weekly-bookings';
import { Refusal } from '@/domain/refusal';
import { studioInstant } from '@/domain/time/studio-time';

const ACTIONS = {
  ...bookings,
  ...classChanges,
  ...classes,
  ...teaching,
  ...ledger,
  ...requests,
  ...weekly,
};

const people = (role, ...ids) => ids.map((id) => ({ id, name: id, role }));
export const [admin] = people('admin', 'defne');
export const members = people('member', 'elif', 'mert', 'ece');
export const instructors = people('instructor', 'selin', 'deniz');

export const MAT = {
  title: 'Mat',
  type: 'pilates',
  instructorId: 'selin',
  date: '2027-03-02',
  time: '19:00',
  durationMin: 50,
  capacity: 2,
};

export function instructorRecord({ id, name }, details = {}) {
  const workingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    from: '09:00',
    until: '13:00',
  }));
  return {
    id,
    name,
    active: true,
    privateType: 'reformer',
    privateMinutes: 50,
    workingHours,
    daysOff: [],
    ...details,
  };
}

/** A small studio on the morning of Monday 1 March 2027. Each member's package has their id. */
export function smallStudio(totalSessions = 10) {
  const studio = new MemoryStudio(studioInstant('2027-03-01', '08:00'));
  for (const instructor of instructors) studio.add('instructors', instructorRecord(instructor));
  for (const { id } of members) {
    studio.add('packages', {
      id,
      memberId: id,
      totalSessions,
      usedSessions: 0,
      startDate: '2027-02-01',
      endDate: '2027-05-01',
    });
  }
  studio.call = async (caller, action, input) => {
    const checked = bookingContracts[action].input.safeParse(input);
    if (!checked.success) throw new Refusal('invalidInput');
    return studio.act(
      caller,
      ACTIONS[action],
      checked.data,
      members.find(({ id }) => id === input.memberId),
    );
  };
  return studio;
}
