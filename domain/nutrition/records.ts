export type NutritionCollections = Record<never, never>;
