export type RecipesError = 'recipeLineTooLong' | 'dietContradictsAllergen' | 'cookbookFull';
