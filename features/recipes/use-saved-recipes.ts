import { useMemo } from 'react';

import { useCollection } from '@/services/live/use-live';
import { deleteRecord, saveRecord } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';

export function useSavedRecipeIds(): ReadonlySet<string> {
  const { data } = useCollection('savedRecipes', { where: [['memberId', '==', useProfile().id]] });
  return useMemo(() => new Set(data?.map(({ recipeId }) => recipeId)), [data]);
}

export function setRecipeSaved(memberId: string, recipeId: string, saved: boolean): Promise<void> {
  const id = `${memberId}_${recipeId}`;
  return saved
    ? saveRecord('savedRecipes', { id, memberId, recipeId })
    : deleteRecord('savedRecipes', id);
}
