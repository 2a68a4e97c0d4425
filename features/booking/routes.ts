import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    ClassDetail: { classId: string };
    SessionHistory: undefined;
  }
}

export const bookingRoutes: Routes = {};
