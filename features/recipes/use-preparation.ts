import { create } from 'zustand';

import type { RecipeDetails } from '@/domain/recipes/records';
import type { Identified } from '@/domain/stored-record';
import { onSignOut } from '@/services/session/session';

export type Cookable = RecipeDetails & Identified;

interface Preparation {
  servings: number;
  /** Positions in the ingredient list. */
  ticked: number[];
}

const usePreparations = create<Record<string, Partial<Preparation>>>(() => ({}));

onSignOut(() => usePreparations.setState({}, true));

/** The servings and ticks of a recipe, shared by its page and cooking mode while the app runs. */
export function usePreparation({
  id,
  servings,
}: Cookable): Preparation & { change: (changes: Partial<Preparation>) => void } {
  const chosen = usePreparations((all) => all[id]);
  return {
    servings,
    ticked: [],
    ...chosen,
    change: (changes) => usePreparations.setState({ [id]: { ...chosen, ...changes } }),
  };
}
