import type { Translation } from '../dictionary';
import type * as en from '../en/recipes';

export const recipes: Translation<typeof en.recipes> = {};

export const recipesErrors: Translation<typeof en.recipesErrors> = {};
