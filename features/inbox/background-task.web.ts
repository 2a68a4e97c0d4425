/** A browser runs nothing for a closed page. */
export async function setBackgroundChecks(_on: boolean): Promise<void> {}
