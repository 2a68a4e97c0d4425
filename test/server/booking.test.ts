import fc from 'fast-check';
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import times from 'lodash/times';

import { studioInstant } from '@/domain/time/studio-time';
import { collection, readAll } from '@/functions/src/core/store';

import { brokenLaws, callFor, moveArbitrary } from '../support/booking-laws';
import { callAs, eraseEverything, eventually, mailTo } from '../support/emulators';
import { addUser, day } from '../support/people';
import {
  addBooking,
  addClass,
  addInstructor,
  addMember,
  addRequest,
  sessionsUsedBy,
} from '../support/schedule';

const outcome = (call) =>
  call.then(
    () => 'done',
    (error) => error.message,
  );
const approveAll = async (instructor, requestIds) =>
  countBy(
    await Promise.all(
      requestIds.map((requestId) => outcome(callAs(instructor, 'approveRequest', { requestId }))),
    ),
  );
const slot = (instructor, daysAhead) => ({
  instructorId: instructor.id,
  startsAt: studioInstant(day(daysAhead), '10:00'),
});

test('30 approvals at once for one seat make one booking and one charge', async () => {
  const instructor = await addInstructor();
  const session = await addClass(instructor, { capacity: 1 });
  const members = await Promise.all(times(30, () => addMember()));
  const requestIds = [];
  for (const member of members) requestIds.push(await addRequest(member, { classId: session.id }));

  expect(await approveAll(instructor, requestIds)).toEqual({ done: 1, noSessionsOrSeats: 29 });
  expect(await readAll(collection('bookings').where('classId', '==', session.id))).toHaveLength(1);
  expect(sum(await Promise.all(members.map(sessionsUsedBy)))).toBe(1);
});

test('10 approvals at once for a member’s last session make one', async () => {
  const instructor = await addInstructor();
  const member = await addMember('Ada', { usedSessions: 9 });
  const requestIds = [];
  for (let ahead = 1; ahead <= 10; ahead++)
    requestIds.push(await addRequest(member, slot(instructor, ahead)));

  expect(await approveAll(instructor, requestIds)).toEqual({ done: 1, noSessionsOrSeats: 9 });
  expect(await sessionsUsedBy(member)).toBe(10);
});

test('approvals at once for one free slot make one class', async () => {
  const instructor = await addInstructor();
  const requestIds = [];
  for (const member of await Promise.all(times(3, () => addMember())))
    requestIds.push(await addRequest(member, slot(instructor, 2)));

  expect(await approveAll(instructor, requestIds)).toEqual({ done: 1, noSessionsOrSeats: 2 });
});

test('a decision reaches the member’s inbox and mail, in their language', async () => {
  const [instructor, member] = [await addInstructor(), await addMember()];
  await collection('users').doc(member.id).update({ language: 'tr' });
  await callAs(instructor, 'declineRequest', {
    requestId: await addRequest(member, slot(instructor, 2)),
    reason: 'O gün <b>yokum</b>',
  });

  const [notification] = await readAll(
    collection('notifications').where('userId', '==', member.id),
  );
  expect(notification).toMatchObject({
    title: 'Talebiniz onaylanmadı',
    body: expect.stringContaining('O gün <b>yokum</b>'),
  });
  await eventually(async () =>
    expect(await mailTo(member.email)).toMatchObject([{ subject: notification.title }]),
  );
});

test('an instructor learns the counts of their own members only, and finds members by name only', async () => {
  const instructor = await addInstructor();
  const [own, stranger] = [await addMember(), await addMember('Ilgın Özüdoğru')];
  await addBooking(own, await addClass(instructor));

  expect(await callAs(instructor, 'getSessionsLeft', { memberIds: [own.id, stranger.id] })).toEqual(
    { [own.id]: 9 },
  );
  expect(await callAs(instructor, 'findMembers', { query: 'OZUDOGRU ilg' })).toContainEqual({
    id: stranger.id,
    name: stranger.name,
  });
  expect(await callAs(instructor, 'findMembers', { query: stranger.email })).toEqual([]);
});

test('random actions, sent at once and some twice, break no count', async () => {
  await eraseEverything();
  const admin = await addUser('admin');
  const instructors = [await addInstructor(), await addInstructor()];
  const members = await Promise.all(times(3, () => addMember('Ada', { totalSessions: 3 })));
  const session = await addClass(instructors[0], { capacity: 2, weeks: 2 });
  for (const member of members) await addRequest(member, { classId: session.id });

  const books = ['packages', 'sessionHistory', 'classSessions', 'bookings', 'appointmentRequests'];
  const stored = async () => {
    const lists = await Promise.all(books.map((book) => readAll(collection(book))));
    return (book) => sortBy(lists[books.indexOf(book)], ['createdAt', 'startsAt']);
  };

  const outcomes = [];
  for (const [round, moves] of chunk(
    fc.sample(moveArbitrary, { seed: 7, numRuns: 24 }),
    4,
  ).entries()) {
    const studio = { now: new Date(), all: await stored(), admin, members, instructors };
    const calls = moves.flatMap((move, index) =>
      times(move.twice ? 2 : 1, () => callFor(move, { ...studio, id: `move${round}x${index}` })),
    );
    outcomes.push(...(await Promise.all(calls.map((call) => outcome(callAs(...call))))));
    expect(brokenLaws(await stored())).toEqual([]);
  }
  expect(outcomes).not.toContain('INTERNAL');
  expect(countBy(outcomes).done).toBeGreaterThan(8);
  // A closed day left behind would get in the way of other tests.
  await eraseEverything();
});
