import { ADMINS, MEMBERS } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { CookingScreen } from './cooking/cooking-screen';
import { RecipeScreen } from './detail/recipe-screen';
import { EditRecipeScreen } from './manage/edit-recipe-screen';
import { ManageRecipesScreen } from './manage/manage-recipes-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    Recipe: { recipeId: string };
    Cooking: { recipeId: string };
    ManageRecipes: undefined;
    EditRecipe: { recipeId?: string } | undefined;
  }
}

export const recipesRoutes: Routes = {
  Recipe: { path: 'recipes/:recipeId', access: MEMBERS, screen: () => RecipeScreen },
  Cooking: { path: 'recipes/:recipeId/cook', access: MEMBERS, screen: () => CookingScreen },
  ManageRecipes: { path: 'content/recipes', access: ADMINS, screen: () => ManageRecipesScreen },
  EditRecipe: {
    path: 'content/recipes/edit/:recipeId?',
    access: ADMINS,
    screen: () => EditRecipeScreen,
  },
};
