import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { type Opening, openingsOn, usualInstructor } from '@/domain/booking/openings';
import type { Instructor } from '@/domain/booking/records';
import { addDays, type CalendarDate, weekOf } from '@/domain/time/calendar-date';
import { type ClockTime, studioTime } from '@/domain/time/studio-time';
import { useNow, useStudioToday } from '@/services/clock';
import { combineLive, type Live, mapLive } from '@/services/live/live';

import { usePendingRequests, useRecentBookings, useWeekBookings } from '../use-bookings';
import { useClosures, useInstructors, useWeekClasses } from '../use-timetable';

/** What the member has picked so far. Whatever is missing is chosen for them. */
export interface Wish {
  instructorId?: string;
  /** With no `date`, the first day with a free time from here on. */
  from?: CalendarDate;
  date?: CalendarDate;
  time?: ClockTime;
}

export interface RequestDraft {
  /** The one that the sheet started on comes first. */
  instructors: Live<Instructor[]>;
  instructor: Instructor | undefined;
  date: CalendarDate;
  openDates: CalendarDate[];
  openings: Live<Opening[]>;
  time: ClockTime | undefined;
  opening: Opening | undefined;
  change: (wish: Wish) => void;
}

export function useRequestDraft(initial: Wish): RequestDraft {
  const now = useNow();
  const today = useStudioToday();
  const [wish, setWish] = useState(initial);

  const known = combineLive({ all: useInstructors(), recent: useRecentBookings() });
  const instructors = mapLive(known, ({ all, recent }) => {
    const firstId = initial.instructorId ?? usualInstructor(all, recent)?.id;
    return sortBy(all, ({ id }) => id !== firstId);
  });
  const instructor =
    instructors.data?.find(({ id }) => id === wish.instructorId) ?? instructors.data?.[0];

  // Two weeks are read, so that on a Sunday night the sheet can start on Monday.
  const start = wish.date ?? wish.from ?? today;
  const weekLater = addDays(start, 7);
  const diary = combineLive({
    classes: useWeekClasses(start, ['instructorId', '==', instructor?.id ?? '']),
    laterClasses: useWeekClasses(weekLater, ['instructorId', '==', instructor?.id ?? '']),
    bookings: useWeekBookings(start),
    laterBookings: useWeekBookings(weekLater),
    requests: usePendingRequests(),
    closures: useClosures(),
  });
  const on = (date: CalendarDate): Opening[] => {
    if (!diary.data || !instructor) return [];
    const { classes, laterClasses, bookings, laterBookings, requests, closures } = diary.data;
    return openingsOn(date, {
      instructor,
      classes: [...classes, ...laterClasses],
      bookings: [...bookings, ...laterBookings],
      requests,
      closedDates: closures.map((closure) => closure.date),
      now,
    });
  };

  // A week that the member turned to stays on screen, even with nothing free in it.
  const searched = wish.from ? weekOf(start) : [...weekOf(start), ...weekOf(weekLater)];
  const openDates = searched.filter((candidate) => on(candidate).length > 0);
  const date = wish.date ?? openDates.find((candidate) => candidate >= start) ?? start;

  return {
    instructors,
    instructor,
    date,
    openDates,
    openings: mapLive(diary, () => on(date)),
    time: wish.time,
    opening: on(date).find(({ startsAt }) => studioTime(startsAt) === wish.time),
    change: (next) => setWish({ instructorId: instructor?.id, ...next }),
  };
}
