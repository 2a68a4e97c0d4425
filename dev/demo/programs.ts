export async function seedPrograms(_now: Date): Promise<void> {}
