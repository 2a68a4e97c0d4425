import type { Translation } from '../dictionary';
import type * as en from '../en/nutrition';

export const nutrition: Translation<typeof en.nutrition> = {};

export const nutritionErrors: Translation<typeof en.nutritionErrors> = {};
