import type { Translation } from '../dictionary';
import type * as en from '../en/nutrition';

export const nutrition: Translation<typeof en.nutrition> = {
  mealTypes: { breakfast: 'Kahvaltı', lunch: 'Öğle', dinner: 'Akşam', snack: 'Ara öğün' },
  tiles: { ofKcal: '/ {{goal}} kcal', ofMl: '/ {{goal}} ml' },
  outbox: { unsent: 'Henüz gönderilmedi', refused: 'Kabul edilmedi' },
};

export const nutritionErrors: Translation<typeof en.nutritionErrors> = {};
