import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    NutritionGoals: undefined;
  }
}

export const nutritionRoutes: Routes = {};
