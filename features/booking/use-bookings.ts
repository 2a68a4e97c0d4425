import type { AppointmentRequest, Booking, Package } from '@/domain/booking/records';
import { type CalendarDate } from '@/domain/time/calendar-date';
import { studioInstant } from '@/domain/time/studio-time';
import { useNow, useStudioToday } from '@/services/clock';
import { type Live, mapLive } from '@/services/live/live';
import type { Search } from '@/services/live/source';
import { useCollection } from '@/services/live/use-live';
import { type Pages, usePages } from '@/services/live/use-pages';
import { useProfile } from '@/services/session/profile';

import { inWeek } from './use-timetable';

const UPCOMING = 7;
const RECENT = 6;

/** The member's next few booked classes, soonest first. One earlier today may still be among them. */
function upcomingSearch(memberId: string, today: CalendarDate): Required<Search<keyof Booking>> {
  return {
    where: [
      ['memberId', '==', memberId],
      ['status', '==', 'booked'],
      ['startsAt', '>=', studioInstant(today)],
    ],
    orderBy: ['startsAt', 'asc'],
    limit: UPCOMING,
  };
}

export function useUpcomingBookings(): Pages<Booking> {
  return usePages('bookings', upcomingSearch(useProfile().id, useStudioToday()));
}

export function useWeekBookings(anyDay: CalendarDate): Live<Booking[]> {
  return useCollection('bookings', {
    where: [['memberId', '==', useProfile().id], ...inWeek(anyDay)],
    orderBy: ['startsAt', 'asc'],
  });
}

export function useRecentBookings(): Live<Booking[]> {
  return useCollection('bookings', {
    where: [['memberId', '==', useProfile().id]],
    orderBy: ['startsAt', 'desc'],
    limit: RECENT,
  });
}

/** The member's requests that still wait for an answer, soonest first. */
export function usePendingRequests(limit?: number): Live<AppointmentRequest[]> {
  const now = useNow();
  const sinceMidnight = useCollection('appointmentRequests', {
    where: [
      ['memberId', '==', useProfile().id],
      ['status', '==', 'pending'],
      ['preferredStart', '>=', studioInstant(useStudioToday())],
    ],
    orderBy: ['preferredStart', 'asc'],
    limit,
  });
  return mapLive(sinceMidnight, (requests) =>
    requests.filter(({ preferredStart }) => preferredStart > now),
  );
}

/** The user's own, unless an admin names a member. */
export function useActivePackages(memberId?: string): Live<Package[]> {
  const { id } = useProfile();
  return useCollection('packages', {
    where: [
      ['memberId', '==', memberId ?? id],
      ['endDate', '>=', useStudioToday()],
    ],
    orderBy: ['endDate', 'asc'],
  });
}
