import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    Settings: undefined;
    FormTemplates: undefined;
  }
}

export const accountRoutes: Routes = {};
