export type RecipesCollections = Record<never, never>;
