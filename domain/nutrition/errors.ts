export type NutritionError = never;
