import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    ManagePrograms: undefined;
    ManageMovements: undefined;
  }
}

export const programsRoutes: Routes = {};
