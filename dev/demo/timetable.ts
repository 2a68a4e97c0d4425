import { createClass } from '@/domain/booking/desk/classes';
import type { ClassType } from '@/domain/booking/records';
import { addDays, type CalendarDate } from '@/domain/time/calendar-date';

import { LOGINS } from '../logins';
import type { MemoryStudio } from '../memory-studio';
import { BURAK, DENIZ, type Person, SELIN } from './people';

export const OWNER = { ...LOGINS.admin, role: 'admin' as const };

const INSTRUCTORS: {
  who: Person;
  privateType: ClassType;
  weekdays: number[];
  hours: [string, string][];
}[] = [
  {
    who: SELIN,
    privateType: 'reformer',
    weekdays: [1, 2, 3, 4, 5, 6],
    hours: [
      ['09:00', '12:00'],
      ['13:00', '18:00'],
    ],
  },
  { who: DENIZ, privateType: 'yoga', weekdays: [2, 3, 4, 5, 6, 7], hours: [['11:00', '17:00']] },
  { who: BURAK, privateType: 'pilates', weekdays: [1, 3, 5], hours: [['14:00', '20:00']] },
];

type Weekly = [
  title: string,
  type: ClassType,
  who: Person,
  weekdays: number[],
  time: string,
  capacity: number,
];

const WEEKLY_CLASSES: Weekly[] = [
  ['Reformer Flow', 'reformer', SELIN, [2, 4], '19:00', 6],
  ['Reformer Duet', 'reformer', SELIN, [1, 3], '18:00', 2],
  ['Mat Pilates', 'pilates', SELIN, [5], '19:00', 8],
  ['Mat Pilates', 'pilates', DENIZ, [1], '19:00', 8],
  ['Vinyasa Yoga', 'yoga', DENIZ, [3], '19:30', 10],
  ['Morning Yoga', 'yoga', DENIZ, [6, 7], '09:30', 10],
  ['Core & Posture', 'pilates', BURAK, [2, 4], '12:30', 8],
  ['Stretch & Breathe', 'other', BURAK, [5], '20:00', 12],
];

export async function planTimetable(
  studio: MemoryStudio,
  firstMonday: CalendarDate,
  weeks: number,
): Promise<void> {
  for (const { who, privateType, weekdays, hours } of INSTRUCTORS) {
    const workingHours = weekdays.flatMap((weekday) =>
      hours.map(([from, until]) => ({ weekday, from, until })),
    );
    studio.add('instructors', {
      id: who.id,
      name: who.name,
      active: true,
      privateType,
      privateMinutes: 50,
      workingHours,
      daysOff: [],
    });
  }
  for (const [title, type, who, weekdays, time, capacity] of WEEKLY_CLASSES) {
    for (const weekday of weekdays) {
      const date = addDays(firstMonday, weekday - 1);
      const classId = `${type}-${who.id}-${weekday}`;
      await studio.act(OWNER, createClass, {
        classId,
        title,
        type,
        instructorId: who.id,
        date,
        time,
        durationMin: 50,
        capacity,
        weeks,
      });
    }
  }
}
