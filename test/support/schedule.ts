import { studioDate, studioInstant, studioTime } from '@/domain/time/studio-time';
import { bookingHandlers } from '@/functions/src/booking/handlers';
import { collection, read, writeAll } from '@/functions/src/core/store';

import { instructorRecord } from './memory-booking';
import { addPackage, addUser, day, uniqueId } from './people';

/** Sets a scene through the server's own code, without the trip over HTTP. */
export const arrange = (caller, action, input, now = new Date()) =>
  bookingHandlers[action](input, { caller, now });

const OFFICE = { id: 'office', name: 'Office', role: 'admin' };

export async function addInstructor(name = 'Nil Tekin', availability = {}) {
  const user = await addUser('instructor', { name });
  await writeAll('instructors', [instructorRecord(user, availability)]);
  return user;
}

export async function addMember(name = 'Ada Yalçın', packageDetails = {}) {
  const member = await addUser('member', { name });
  return Object.assign(member, { packageId: (await addPackage(member, packageDetails)).id });
}

export async function addClass(
  instructor,
  { startsAt = studioInstant(day(3), '19:00'), ...details } = {},
) {
  const classId = uniqueId('class');
  const input = {
    title: 'Tower',
    type: 'pilates',
    durationMin: 50,
    capacity: 4,
    weeks: 1,
    ...details,
  };
  const when = { date: studioDate(startsAt), time: studioTime(startsAt) };
  await arrange(
    OFFICE,
    'createClass',
    { ...input, ...when, classId, instructorId: instructor.id },
    new Date(0),
  );
  return read(collection('classSessions').doc(classId));
}

/** Booked two days ago, so that the hour's grace of a late booking is over. */
export async function addBooking(member, session) {
  const bookingId = uniqueId('booking');
  await arrange(
    OFFICE,
    'bookMember',
    { bookingId, memberId: member.id, classId: session.id },
    studioInstant(day(-2)),
  );
  return bookingId;
}

export async function addRequest(member, target) {
  const requestId = uniqueId('request');
  await arrange(member, 'requestAppointment', { requestId, target, note: '' });
  return requestId;
}

export const sessionsUsedBy = async (member) =>
  (await read(collection('packages').doc(member.packageId))).usedSessions;
