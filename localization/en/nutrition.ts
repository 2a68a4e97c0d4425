export const nutrition = {
  mealTypes: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' },
  tiles: { ofKcal: 'of {{goal}} kcal', ofMl: 'of {{goal}} ml' },
  outbox: { unsent: 'Not sent yet', refused: 'Not accepted' },
};

export const nutritionErrors = {};
