import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    Recipe: { recipeId: string };
    ManageRecipes: undefined;
  }
}

export const recipesRoutes: Routes = {};
