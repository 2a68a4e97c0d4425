export async function seedNutrition(_now: Date): Promise<void> {}
