export const recipesContracts = {};
