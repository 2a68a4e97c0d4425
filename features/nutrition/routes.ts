import { MEMBERS } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { GoalsScreen } from './goals-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    NutritionGoals: undefined;
  }
}

export const nutritionRoutes: Routes = {
  NutritionGoals: { path: 'nutrition/goals', access: MEMBERS, screen: () => GoalsScreen },
};
