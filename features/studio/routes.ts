import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    Member: { memberId: string };
  }
}

export const studioRoutes: Routes = {};
