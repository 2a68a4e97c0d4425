import sortBy from 'lodash/sortBy';

import { closeStudio } from '@/domain/booking/desk/classes';
import type { ClassSession } from '@/domain/booking/records';
import { endOf } from '@/domain/booking/slots';
import { addDays, DAY_MS, HOUR_MS, mondayOf } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';
import { messageFor } from '@/functions/src/booking/messages';
import { db } from '@/functions/src/core/firebase';
import { writeAll } from '@/functions/src/core/store';
import { notify } from '@/functions/src/notifications/notify';

import { LOGINS } from '../logins';
import { MemoryStudio } from '../memory-studio';
import { SELIN } from './people';
import { book, enrolRegulars, fillDuet, sell, takeAttendance } from './regulars';
import { sendRequests } from './requests';
import { OWNER, planTimetable } from './timetable';

const PAST_WEEKS = 4;
const WEEKS = 16;

/** The past is played through the real booking rules, so every count and history line agrees. */
export async function playDemoWeeks(now: Date): Promise<MemoryStudio> {
  const today = studioDate(now);
  const firstMonday = addDays(mondayOf(today), -7 * PAST_WEEKS);
  const studio = new MemoryStudio(studioInstant(addDays(firstMonday, -1)));
  await planTimetable(studio, firstMonday, WEEKS);
  await studio.act(OWNER, closeStudio, {
    date: addDays(mondayOf(today), 24),
    reason: 'Reformer maintenance',
  });

  const classes = (title: string): ClassSession[] =>
    sortBy(studio.all('classSessions'), 'startsAt').filter((session) => session.title === title);
  const past = (title: string): ClassSession[] =>
    classes(title).filter((session) => endOf(session) < now);
  const next = (title: string): ClassSession => {
    const soonest = new Date(now.getTime() + 3 * HOUR_MS);
    const found = classes(title).find(
      (session) => session.startsAt > soonest && session.instructorId === SELIN.id,
    );
    if (!found) throw new Error(`The demo timetable has no coming ${title}.`);
    return found;
  };

  sell(studio, LOGINS.member, 'reformer10', addDays(today, -32), 90);
  sell(studio, LOGINS.empty, 'reformer10', firstMonday, 90);
  for (const session of [
    ...past('Reformer Flow').slice(-2, -1),
    ...past('Mat Pilates').slice(-1),
  ]) {
    await book(studio, LOGINS.member, session, now);
  }
  for (const session of [...past('Reformer Duet').slice(-7), ...past('Vinyasa Yoga').slice(-3)]) {
    await book(studio, LOGINS.empty, session, now);
  }
  await enrolRegulars(studio, firstMonday, now);
  await fillDuet(studio, next('Reformer Duet'), now);
  await takeAttendance(studio, now);
  await sendRequests(studio, now, {
    flow: next('Reformer Flow'),
    mat: next('Mat Pilates'),
    duet: next('Reformer Duet'),
  });
  return studio;
}

export async function seedBooking(now: Date): Promise<void> {
  const studio = await playDemoWeeks(now);
  await Promise.all([...studio.books.keys()].map((book) => writeAll(book, studio.all(book))));

  const inboxes = db.batch();
  for (const event of studio.events) {
    const isRecent = now.getTime() - event.at.getTime() < 7 * DAY_MS && event.kind !== 'booked';
    if (isRecent)
      notify(inboxes, { id: event.userId, language: 'en' }, messageFor(event), event.at);
  }
  await inboxes.commit();
}
