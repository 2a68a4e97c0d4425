import { writeAll } from '@/functions/src/core/store';
import { loadStarterRecipes } from '@/scripts/setup/load-recipes';

import { LOGINS } from '../logins';

export async function seedRecipes(now: Date): Promise<void> {
  await loadStarterRecipes(now);
  const memberId = LOGINS.member.id;
  await writeAll(
    'savedRecipes',
    ['red-lentil-soup', 'berry-oat-bowl'].map((recipeId) => ({
      id: `${memberId}_${recipeId}`,
      memberId,
      recipeId,
    })),
  );
  await writeAll('recipes', [
    {
      id: 'winter-tea',
      published: false,
      title: { tr: 'Zencefilli kış çayı', en: 'Ginger winter tea' },
      ingredients: {
        tr: ['4 su bardağı su', '1 avuç ıhlamur', '4 dilim taze zencefil', 'Yarım limon'],
        en: ['800 ml water', 'A handful of linden', '4 slices fresh ginger', 'Half a lemon'],
      },
      steps: { tr: [], en: [] },
      servings: 4,
      minutes: 15,
      mealTypes: ['snack'],
      diets: ['vegan', 'glutenFree'],
      allergens: [],
      kcal: 5,
      proteinG: null,
      carbsG: null,
      fatG: null,
      imageUrl: null,
      blurhash: null,
      createdAt: now,
    },
  ]);
}
