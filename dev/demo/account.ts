export async function seedAccount(_now: Date): Promise<void> {}
