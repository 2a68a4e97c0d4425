import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';

import { MAX_PUBLISHED_RECIPES, type Recipe } from '@/domain/recipes/records';
import { searcherFor } from '@/domain/recipes/search';
import type { Identified } from '@/domain/stored-record';
import { useFormat } from '@/localization/use-format';
import { useCache } from '@/services/live/cache';
import type { Live } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';

export function useRecipes(state: 'published' | 'draft'): Live<Recipe[]> {
  return useCollection('recipes', {
    where: [['published', '==', state === 'published']],
    limit: MAX_PUBLISHED_RECIPES,
  });
}

/** A recipe that a list has shown opens at once, also offline, and as new as that list had it. */
export function useRecipe(id: string | undefined): Live<Recipe | null> {
  const live = useRecord('recipes', id);
  const isIt = (record: Identified): boolean => record.id === id;
  const newest = useCache((entries) =>
    maxBy(
      Object.values(entries).filter(
        ({ source, records }) =>
          source.collection === 'recipes' && (source.id ? source.id === id : records.some(isIt)),
      ),
      'updatedAt',
    ),
  );
  // The rules refuse a recipe that has gone back to being a draft.
  if (live.trouble === 'forbidden') return { ...live, data: null, trouble: undefined };
  if (!newest) return live;
  const recipe = newest.records.find(isIt) as Recipe | undefined;
  return { ...live, data: recipe ?? null, updatedAt: newest.updatedAt };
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
