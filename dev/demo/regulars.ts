import { bookMember, cancelBooking, markAttendance } from '@/domain/booking/desk/bookings';
import { bookWeekly } from '@/domain/booking/desk/weekly-bookings';
import type { ClassSession } from '@/domain/booking/records';
import { endOf } from '@/domain/booking/slots';
import { addDays, type CalendarDate, DAY_MS, HOUR_MS } from '@/domain/time/calendar-date';
import { studioInstant } from '@/domain/time/studio-time';

import type { MemoryStudio } from '../memory-studio';
import { OTHER_MEMBERS, type Person } from './people';
import { OWNER } from './timetable';

const OFFERS = {
  reformer10: { name: 'Reformer 10', totalSessions: 10, price: 900_000 },
  mat8: { name: 'Mat & Yoga 8', totalSessions: 8, price: 480_000 },
  studio24: { name: 'Studio 24', totalSessions: 24, price: 1_800_000 },
};

export const asMember = (who: Person): Person & { role: 'member' } => ({ ...who, role: 'member' });

export function sell(
  studio: MemoryStudio,
  { id }: Person,
  offer: keyof typeof OFFERS,
  startDate: CalendarDate,
  days: number,
): void {
  studio.add('packages', {
    ...OFFERS[offer],
    id: `${id}-package`,
    memberId: id,
    usedSessions: 0,
    remainingSessions: OFFERS[offer].totalSessions,
    startDate,
    endDate: addDays(startDate, days),
    currency: 'TRY',
    createdAt: studioInstant(startDate, '10:00'),
  });
}

/** Books a seat as if it had been done two days before the class, or a few hours ago. */
export async function book(
  studio: MemoryStudio,
  who: Person,
  session: ClassSession,
  now: Date,
): Promise<void> {
  studio.now = new Date(
    Math.min(session.startsAt.getTime() - 2 * DAY_MS, now.getTime() - 5 * HOUR_MS),
  );
  await studio.act(
    OWNER,
    bookMember,
    { bookingId: `${who.id}-${session.id}`, classId: session.id, memberId: who.id },
    who,
  );
}

/** Each regular comes to one or two classes every week. A few are near the end of their package. */
export async function enrolRegulars(
  studio: MemoryStudio,
  firstMonday: CalendarDate,
  now: Date,
): Promise<void> {
  const series = studio
    .all('classSessions')
    .filter((session) => session.id === session.seriesId && session.capacity > 2);
  const bookedAhead = new Date(now.getTime() + 9 * DAY_MS);

  for (const [index, who] of OTHER_MEMBERS.entries()) {
    const light = index % 5 === 0;
    sell(studio, who, light ? 'mat8' : 'studio24', addDays(firstMonday, -index), light ? 62 : 120);
    const usual = (light ? [index] : [index, index + 4, index + 7]).map(
      (pick) => series[pick % series.length]?.id,
    );
    for (const session of studio.all('classSessions')) {
      const keepsOneFree = session.seatsTaken < session.capacity - 1;
      if (usual.includes(session.seriesId ?? '') && session.startsAt < bookedAhead && keepsOneFree)
        await book(studio, who, session, now);
    }
  }
}

/** Two members hold a two-seat class every week, so there is always a full class to wait for. */
export async function fillDuet(studio: MemoryStudio, duet: ClassSession, now: Date): Promise<void> {
  studio.now = new Date(now.getTime() - 3 * DAY_MS);
  for (const who of OTHER_MEMBERS.slice(7, 9)) {
    await studio.act(
      OWNER,
      bookWeekly,
      { weeklyBookingId: `${who.id}-weekly`, classId: duet.id, memberId: who.id },
      who,
    );
  }
}

/** Most came; now and then a regular cancelled late or stayed away. */
export async function takeAttendance(studio: MemoryStudio, now: Date): Promise<void> {
  const past = studio.all('bookings').filter((booking) => endOf(booking) < now);
  for (const [index, booking] of past.entries()) {
    const regular = OTHER_MEMBERS.find(({ id }) => id === booking.memberId);
    studio.now = new Date(booking.startsAt.getTime() - 2 * HOUR_MS);
    if (regular && index % 23 === 5) {
      await studio.act(asMember(regular), cancelBooking, {
        bookingId: booking.id,
        acceptCharge: true,
      });
    } else {
      const status = regular && index % 17 === 3 ? 'absent' : 'attended';
      await studio.act(OWNER, markAttendance, { bookingIds: [booking.id], status });
    }
  }
}
