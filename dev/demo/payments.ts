export async function seedPayments(_now: Date): Promise<void> {}
