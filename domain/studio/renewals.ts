import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { Package } from '../booking/records';
import {
  activePackages,
  EXPIRY_WARNING_DAYS,
  FEW_SESSIONS,
  sessionsLeft,
  sessionsLeftIn,
} from '../booking/sessions';
import { addDays, type CalendarDate } from '../time/calendar-date';

/** A member whose sessions are about to run out. */
export interface Renewal {
  memberId: string;
  packageName: string;
  sessionsLeft: number;
  endDate: CalendarDate;
}

/**
 * Members who will have two sessions or fewer a week from now, without booking any. All of a
 * member's packages count, so one who has already bought the next is left out.
 */
export function renewalsDue(packages: readonly Package[], today: CalendarDate): Renewal[] {
  const byMember = Object.values(groupBy(activePackages(packages, today), 'memberId'));
  const due = byMember.flatMap((own) => {
    const usable = own.filter((sold) => sessionsLeftIn(sold) > 0);
    const last = maxBy(usable.length > 0 ? usable : own, 'endDate');
    if (!last || sessionsLeft(own, addDays(today, EXPIRY_WARNING_DAYS + 1)) > FEW_SESSIONS)
      return [];
    const { memberId, name, endDate } = last;
    return { memberId, packageName: name, sessionsLeft: sessionsLeft(own, today), endDate };
  });
  return sortBy(due, 'sessionsLeft', 'endDate');
}
