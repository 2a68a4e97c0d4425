import { admin, MAT, smallStudio } from '@/test/support/memory-booking';

const LAST_WEEK = '2028-02-22';

let studio, searches;
beforeEach(async () => {
  studio = smallStudio(60);
  studio.add('packages', { ...studio.get('packages', 'elif'), endDate: '2028-06-01' });
  await studio.call(admin, 'createClass', { ...MAT, classId: 'mat', weeks: 52 });
  searches = jest.spyOn(studio.archive, 'find');
});

const bookWeekly = () =>
  studio.call(admin, 'bookWeekly', { weeklyBookingId: 'weekly', memberId: 'elif', classId: 'mat' });
const moveTo = (time) =>
  studio.call(admin, 'updateClass', { ...MAT, classId: 'mat', time, scope: 'following' });
const used = () => studio.get('packages', 'elif').usedSessions;

async function bookYogaInLastWeek(time) {
  const yoga = { classId: 'yoga', instructorId: 'deniz', date: LAST_WEEK, time, weeks: 1 };
  await studio.call(admin, 'createClass', { ...MAT, ...yoga });
  await studio.call(admin, 'bookMember', { bookingId: 'yoga', memberId: 'elif', classId: 'yoga' });
}

async function bookingSearchesOf(action) {
  searches.mockClear();
  await action();
  return searches.mock.calls.filter(([book]) => book === 'bookings').length;
}

describe('a series of 52 weeks', () => {
  test('is booked, moved and cancelled without a search of the bookings for each week', async () => {
    expect(await bookingSearchesOf(bookWeekly)).toBe(2);
    expect(used()).toBe(52);
    expect(await bookingSearchesOf(() => moveTo('20:00'))).toBe(3);
    const cancel = () =>
      studio.call(admin, 'cancelClass', { classId: 'mat', scope: 'following', reason: 'Moving' });
    expect(await bookingSearchesOf(cancel)).toBe(2);
    expect(used()).toBe(0);
  });

  test('needs only the series query for a capacity-only update', async () => {
    await bookWeekly();
    searches.mockClear();

    const input = { ...MAT, classId: 'mat', capacity: 5, scope: 'following' };
    await studio.call(admin, 'updateClass', input);

    const queriedCollections = searches.mock.calls.map(([collectionName]) => collectionName);
    expect(queriedCollections).toEqual(['classSessions']);
  });

  test('applies a capacity-only update to its last class', async () => {
    const input = { ...MAT, classId: 'mat', capacity: 5, scope: 'following' };
    await studio.call(admin, 'updateClass', input);

    expect(studio.get('classSessions', `mat-${LAST_WEEK}`).capacity).toBe(5);
  });

  test('is booked around a clash in its last week', async () => {
    await bookYogaInLastWeek('19:45');
    await bookWeekly();
    expect(studio.get('classSessions', `mat-${LAST_WEEK}`).seatsTaken).toBe(0);
    expect(used()).toBe(52);
  });

  test('cannot move onto a clash in its last week', async () => {
    await bookYogaInLastWeek('20:45');
    await bookWeekly();
    await expect(moveTo('20:00')).rejects.toMatchObject({ code: 'memberClash' });
  });
});
