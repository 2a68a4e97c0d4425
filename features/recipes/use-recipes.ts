import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';

import { MAX_PUBLISHED_RECIPES, type Recipe } from '@/domain/recipes/records';
import { searcherFor } from '@/domain/recipes/search';
import { useFormat } from '@/localization/use-format';
import type { Live } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';

export function useRecipes(state: 'published' | 'draft'): Live<Recipe[]> {
  return useCollection('recipes', {
    where: [['published', '==', state === 'published']],
    limit: MAX_PUBLISHED_RECIPES,
  });
}

export function useRecipe(id: string | undefined): Live<Recipe | null> {
  const live = useRecord('recipes', id);
  // The rules refuse a recipe that has gone back to being a draft.
  return live.trouble === 'forbidden' ? { ...live, data: null, trouble: undefined } : live;
}

/** The recipes that match, newest first within each rank. */
export function useRecipeSearch(recipes: Recipe[] | undefined, query: string): Recipe[] {
  const { language } = useFormat();
  const search = useMemo(
    () => searcherFor(orderBy(recipes, 'createdAt', 'desc'), language),
    [recipes, language],
  );
  return useMemo(() => search(query), [search, query]);
}
