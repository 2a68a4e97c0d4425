import { admin, instructors, MAT, members, smallStudio } from '@/test/support/memory-booking';

import { studioInstant, studioTime } from '../../time/studio-time';
import { placeInLine } from '../states';
import { changeTeaching } from './instructors';
import { planWeeks } from './weekly-bookings';

const [elif, mert, ece] = members;
const [selin, deniz] = instructors;

let studio;
beforeEach(async () => {
  studio = smallStudio();
  await studio.call(admin, 'createClass', { ...MAT, classId: 'mat', weeks: 5 });
});

const at = (date, time, seconds = 0) =>
  (studio.now = new Date(studioInstant(date, time).getTime() + seconds * 1000));
const used = (packageId) => studio.get('packages', packageId).usedSessions;
const changePackage = (id, changes) =>
  studio.add('packages', { ...studio.get('packages', id), ...changes });
const book = ({ id }, classId = 'mat') =>
  studio.call(admin, 'bookMember', { bookingId: `${id}-${classId}`, memberId: id, classId });
const ask = (member, target = { classId: 'mat' }) =>
  studio.call(member, 'requestAppointment', { requestId: member.id, target, note: '' });
const approve = ({ id }, by = selin) => studio.call(by, 'approveRequest', { requestId: id });
const cancel = (member, acceptCharge = false) =>
  studio.call(member, 'cancelBooking', { bookingId: `${member.id}-mat`, acceptCharge });
const edit = (changes) =>
  studio.call(admin, 'updateClass', { ...MAT, classId: 'mat', scope: 'one', ...changes });
const told = (kind) =>
  studio.events.filter((event) => event.kind === kind).map(({ userId }) => userId);

describe('cancelling a 19:00 class', () => {
  test('at 07:00:00 returns the session', async () => {
    await book(elif);
    at('2027-03-02', '07:00');
    expect(await cancel(elif)).toEqual({ returned: true });
    expect(used('elif')).toBe(0);
  });

  test('at 07:00:01 needs the member’s consent, frees the seat and keeps the charge', async () => {
    await book(elif);
    at('2027-03-02', '07:00', 1);
    await expect(cancel(elif)).rejects.toThrow('cancellationNowLate');
    expect(await cancel(elif, true)).toEqual({ returned: false });
    expect([used('elif'), studio.get('classSessions', 'mat').seatsTaken]).toEqual([1, 0]);

    await studio.call(admin, 'waiveCharge', { bookingId: 'elif-mat', reason: 'Ill' });
    expect(used('elif')).toBe(0);
  });

  test('is free for an hour after a booking inside the 12 hours', async () => {
    at('2027-03-02', '12:00');
    await book(elif);
    await book(mert);
    at('2027-03-02', '13:00');
    expect(await cancel(elif)).toEqual({ returned: true });
    at('2027-03-02', '13:00', 1);
    expect(await cancel(mert, true)).toEqual({ returned: false });
  });

  test('is free until the start once the studio has moved it', async () => {
    await book(elif);
    await edit({ time: '20:00' });
    at('2027-03-02', '19:59');
    expect(told('moved')).toEqual(['elif']);
    expect(await cancel(elif)).toEqual({ returned: true });
  });

  test('is for the member whose booking it is', async () => {
    await book(elif);
    await expect(
      studio.call(mert, 'cancelBooking', { bookingId: 'elif-mat', acceptCharge: true }),
    ).rejects.toThrow('forbidden');
  });
});

describe('paying', () => {
  test('falls to the earliest package to expire that is valid on the day', async () => {
    changePackage('elif', { id: 'over', endDate: '2027-03-01' });
    changePackage('elif', { id: 'not-begun', startDate: '2027-03-03', endDate: '2027-03-04' });
    changePackage('elif', { id: 'soon', endDate: '2027-03-10' });
    await book(elif);
    expect(['over', 'not-begun', 'soon', 'elif'].map(used)).toEqual([0, 0, 1, 0]);
  });

  test('is checked when a member asks, and again at approval', async () => {
    changePackage('mert', { endDate: '2027-03-01' });
    await expect(ask(mert)).rejects.toThrow('noPackageForDate');
    await ask(elif);
    changePackage('elif', { usedSessions: 10 });
    await expect(approve(elif)).rejects.toThrow('noSessionsOrSeats');
  });

  test('happens once, whatever attendance says', async () => {
    await book(elif);
    const mark = (status) =>
      studio.call(selin, 'markAttendance', { bookingIds: ['elif-mat'], status });
    await expect(mark('attended')).rejects.toThrow('attendanceTooEarly');
    at('2027-03-02', '20:00');
    for (const status of ['absent', 'attended']) await mark(status);
    expect(used('elif')).toBe(1);
  });
});

describe('requests', () => {
  const slot = (time) => ({ instructorId: 'selin', startsAt: studioInstant('2027-03-03', time) });

  test('an approved slot becomes a one-seat class, which the next request cannot have', async () => {
    await ask(elif, slot('10:00'));
    await ask(mert, slot('10:00'));
    await approve(elif);
    expect(studio.get('classSessions', 'request-elif')).toMatchObject({
      capacity: 1,
      seatsTaken: 1,
      isPrivate: true,
    });
    await expect(approve(mert)).rejects.toThrow('noSessionsOrSeats');
    await expect(ask(ece, slot('10:00'))).rejects.toThrow('slotTaken');
  });

  test('a slot must be in working hours, and not on a day off', async () => {
    await expect(ask(elif, slot('15:00'))).rejects.toThrow('slotTaken');
    await studio.call(selin, 'setAvailability', {
      ...studio.get('instructors', 'selin'),
      instructorId: 'selin',
      daysOff: ['2027-03-03'],
    });
    await expect(ask(elif, slot('10:00'))).rejects.toThrow('slotTaken');
  });

  test('for a full class they wait in order, and the instructor hears of a free seat', async () => {
    await edit({ capacity: 1 });
    await book(elif);
    await ask(mert);
    await ask(ece);
    expect(placeInLine(studio.get('classSessions', 'mat'), 'ece')).toBe(2);
    await cancel(elif);
    expect(told('seatFreed')).toEqual(['selin']);
    await approve(mert);
    expect(placeInLine(studio.get('classSessions', 'mat'), 'ece')).toBe(1);
  });

  test('only their instructor answers them, in time, and an answered one cannot be withdrawn', async () => {
    await ask(elif);
    await ask(mert);
    await expect(approve(elif, deniz)).rejects.toThrow('forbidden');
    await approve(elif);
    await expect(studio.call(elif, 'withdrawRequest', { requestId: 'elif' })).rejects.toThrow(
      'requestAnswered',
    );
    at('2027-03-02', '19:00');
    await expect(approve(mert)).rejects.toThrow('requestExpired');
  });
});

describe('the studio', () => {
  test('cancelling returns every session, and leaves a week to use it', async () => {
    changePackage('elif', { endDate: '2027-03-02' });
    await book(elif);
    await book(mert);
    await ask(ece);
    at('2027-03-02', '18:00');
    await cancel(mert, true);
    await studio.call(selin, 'cancelClass', { classId: 'mat', scope: 'one', reason: 'Snow' });

    expect([used('elif'), used('mert')]).toEqual([0, 0]);
    expect(studio.get('packages', 'elif').endDate).toBe('2027-03-09');
    expect([told('studioCancelled'), told('declined')]).toEqual([['elif', 'mert'], ['ece']]);
  });

  test('a weekly booking skips a closed day, with no class, booking or charge, and ends with the package', async () => {
    changePackage('elif', { endDate: '2027-03-20' });
    await studio.call(admin, 'closeStudio', { date: '2027-03-09', reason: 'Bayram' });
    expect(
      await studio.act(admin, planWeeks, { weeklyBookingId: 'weekly', classId: 'mat' }, elif),
    ).toEqual([
      { date: '2027-03-02', skipped: null },
      { date: '2027-03-09', skipped: 'studioClosed' },
      { date: '2027-03-16', skipped: null },
      { date: '2027-03-23', skipped: 'noPackageForDate' },
    ]);
    expect([used('elif'), studio.all('bookings').length]).toEqual([2, 2]);
    expect(studio.get('classSessions', 'mat-2027-03-09').status).toBe('cancelled');
  });

  test('editing "this and following" leaves earlier weeks, and one week’s substitute, alone', async () => {
    await edit({ classId: 'mat-2027-03-23', date: '2027-03-23', instructorId: 'deniz' });
    await edit({
      classId: 'mat-2027-03-16',
      date: '2027-03-16',
      time: '18:00',
      scope: 'following',
    });
    expect(
      studio
        .all('classSessions')
        .map((session) => `${studioTime(session.startsAt)} ${session.instructorId}`),
    ).toEqual(['19:00 selin', '19:00 selin', '18:00 selin', '18:00 deniz', '18:00 selin']);
  });

  test('a class moved past the end of a package can still be cancelled for a session worth having', async () => {
    changePackage('elif', { endDate: '2027-03-02' });
    await book(elif);
    await edit({ date: '2027-03-05' });
    expect(studio.get('packages', 'elif').endDate).toBe('2027-03-05');
  });

  test('an instructor stops teaching only after handing their classes over', async () => {
    await expect(studio.act(admin, changeTeaching, selin, false)).rejects.toThrow('handOverFirst');
    await studio.call(admin, 'handOverClasses', {
      fromInstructorId: 'selin',
      toInstructorId: 'deniz',
    });
    await studio.act(admin, changeTeaching, selin, false);
    expect(studio.get('instructors', 'selin').active).toBe(false);
  });
});

test('a class cannot move onto another class of one of its members', async () => {
  const early = { ...MAT, instructorId: deniz.id, time: '18:00', classId: 'early', weeks: 1 };
  await studio.call(admin, 'createClass', early);
  for (const classId of ['mat', 'early']) await book(elif, classId);
  await expect(edit({ time: '18:30' })).rejects.toThrow('memberClash');
});
