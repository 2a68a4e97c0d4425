export type NutritionError =
  'mealUnnamed' | 'mealMacrosTooHigh' | 'waterLimitReached' | 'deviceStoreFailed';
