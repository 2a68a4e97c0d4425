export const recipes = {};

export const recipesErrors = {};
