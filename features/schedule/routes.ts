import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    Roster: { classId: string };
    ClassEditor: { classId?: string; date?: string } | undefined;
    WorkingHours: { instructorId: string };
    AllRequests: undefined;
    MemberBookings: { memberId: string };
    MemberSessions: { memberId: string };
  }
}

export const scheduleRoutes: Routes = {};
