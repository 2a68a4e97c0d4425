import sortBy from 'lodash/sortBy';

import type { ClassSession, Closure, Instructor } from '@/domain/booking/records';
import type { Filter } from '@/domain/filters';
import { foldText } from '@/domain/input/text';
import { type CalendarDate, mondayOf } from '@/domain/time/calendar-date';
import { studioWeek } from '@/domain/time/studio-time';
import { useStudioToday } from '@/services/clock';
import { type Live, mapLive } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';

export function inWeek(anyDay: CalendarDate): Filter<'startsAt'>[] {
  const { from, until } = studioWeek(anyDay);
  return [
    ['startsAt', '>=', from],
    ['startsAt', '<', until],
  ];
}

export function useWeekClasses(
  anyDay: CalendarDate,
  ...filters: Filter<keyof ClassSession>[]
): Live<ClassSession[]> {
  return useCollection('classSessions', {
    where: [['status', '==', 'scheduled'], ...filters, ...inWeek(anyDay)],
    orderBy: ['startsAt', 'asc'],
  });
}

export function useInstructors(): Live<Instructor[]> {
  const teaching = useCollection('instructors', { where: [['active', '==', true]] });
  return mapLive(teaching, (instructors) => sortBy(instructors, ({ name }) => foldText(name)));
}

/** Closed days, from this week on. */
export function useClosures(): Live<Closure[]> {
  return useCollection('closures', { where: [['date', '>=', mondayOf(useStudioToday())]] });
}
