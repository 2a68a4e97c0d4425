import { ADMINS, STAFF } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { ClassEditorScreen } from './editor/class-editor-screen';
import { WorkingHoursScreen } from './hours/working-hours-screen';
import { BookClassScreen } from './member/book-class-screen';
import { MemberBookingsScreen } from './member/member-bookings-screen';
import { MemberSessionsScreen } from './member/member-sessions-screen';
import { RequestsScreen } from './requests-screen';
import { RosterScreen } from './roster/roster-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    Roster: { classId: string };
    ClassEditor: { classId?: string; date?: string } | undefined;
    WorkingHours: { instructorId: string };
    AllRequests: undefined;
    MemberBookings: { memberId: string };
    MemberSessions: { memberId: string };
    BookClass: { memberId: string };
  }
}

/** A class and the requests have one link for every role, so a notification need not know who reads it. */
export const scheduleRoutes: Routes = {
  Roster: { path: 'classes/:classId', access: STAFF, screen: () => RosterScreen },
  WorkingHours: { path: 'hours/:instructorId', access: STAFF, screen: () => WorkingHoursScreen },
  AllRequests: { path: 'requests', access: ADMINS, screen: () => RequestsScreen },
  ClassEditor: { path: 'schedule/class', access: ADMINS, screen: () => ClassEditorScreen },
  MemberBookings: {
    path: 'members/:memberId/bookings',
    access: ADMINS,
    screen: () => MemberBookingsScreen,
  },
  MemberSessions: {
    path: 'members/:memberId/sessions',
    access: ADMINS,
    screen: () => MemberSessionsScreen,
  },
  BookClass: { path: 'members/:memberId/book', access: ADMINS, screen: () => BookClassScreen },
};
