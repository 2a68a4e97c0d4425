export type RecipesError = never;
