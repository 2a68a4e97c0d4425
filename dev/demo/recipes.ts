export async function seedRecipes(_now: Date): Promise<void> {}
