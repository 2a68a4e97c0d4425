import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';

import { type Opening, openingsOn, usualInstructor } from '@/domain/booking/openings';
import type { Instructor } from '@/domain/booking/records';
import { addDays, type CalendarDate, weekOf } from '@/domain/time/calendar-date';
import { type ClockTime, studioTime } from '@/domain/time/studio-time';
import { useNow, useStudioToday } from '@/services/clock';
import { combineLive, type Live, mapLive } from '@/services/live/live';

import { usePendingRequests, useRecentBookings, useWeekBookings } from '../use-bookings';
import { useClosures, useInstructors, useWeekClasses } from '../use-timetable';

/** The member's current selection. A missing field gets a default. */
export interface RequestSelection {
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
  change: (selection: RequestSelection) => void;
}

export function useRequestDraft(initialSelection: RequestSelection): RequestDraft {
  const now = useNow();
  const today = useStudioToday();
  const [selection, setSelection] = useState(initialSelection);

  const instructorData = combineLive({ all: useInstructors(), recent: useRecentBookings() });
  const instructors = mapLive(instructorData, ({ all, recent }) => {
    const firstId = initialSelection.instructorId ?? usualInstructor(all, recent)?.id;
    return sortBy(all, ({ id }) => id !== firstId);
  });
  const instructor =
    instructors.data?.find(({ id }) => id === selection.instructorId) ?? instructors.data?.[0];

  // Until a date is selected, next week is loaded too, because this week may have no free time left.
  const selectedDate = selection.date ?? selection.from;
  const startDate = selectedDate ?? today;
  const endDate = selectedDate ?? addDays(today, 7);
  const schedule = combineLive({
    startWeekClasses: useWeekClasses(startDate, ['instructorId', '==', instructor?.id ?? '']),
    endWeekClasses: useWeekClasses(endDate, ['instructorId', '==', instructor?.id ?? '']),
    startWeekBookings: useWeekBookings(startDate),
    endWeekBookings: useWeekBookings(endDate),
    requests: usePendingRequests(),
    closures: useClosures(),
  });
  const getOpenings = (date: CalendarDate): Opening[] => {
    const { data } = schedule;
    if (!data || !instructor) return [];
    return openingsOn(date, {
      instructor,
      classes: unionBy(data.startWeekClasses, data.endWeekClasses, 'id'),
      bookings: unionBy(data.startWeekBookings, data.endWeekBookings, 'id'),
      requests: data.requests,
      closedDates: data.closures.map((closure) => closure.date),
      now,
    });
  };

  const loadedDates = union(weekOf(startDate), weekOf(endDate));
  const openDates = loadedDates.filter((candidate) => getOpenings(candidate).length > 0);
  const date = selection.date ?? openDates.find((candidate) => candidate >= startDate) ?? startDate;

  return {
    instructors,
    instructor,
    date,
    openDates,
    openings: mapLive(schedule, () => getOpenings(date)),
    time: selection.time,
    opening: getOpenings(date).find(({ startsAt }) => studioTime(startsAt) === selection.time),
    change: (nextSelection) => setSelection({ instructorId: instructor?.id, ...nextSelection }),
  };
}
