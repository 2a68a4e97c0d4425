import { ALL_MEMBERS } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { ClassDetailScreen } from './detail/class-detail-screen';
import { SessionHistoryScreen } from './history/session-history-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    ClassDetail: { classId: string };
    SessionHistory: undefined;
  }
}

/** Both open from Membership, so a member with forms to sign can still cancel a booking. */
export const bookingRoutes: Routes = {
  ClassDetail: { path: 'classes/:classId', access: ALL_MEMBERS, screen: () => ClassDetailScreen },
  SessionHistory: { path: 'sessions', access: ALL_MEMBERS, screen: () => SessionHistoryScreen },
};
