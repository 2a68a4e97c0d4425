export async function seedNews(_now: Date): Promise<void> {}
