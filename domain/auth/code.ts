export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_TRIES = 5;

/** Finds the code in what was typed or pasted: `123 456`, or a whole line of the e-mail. */
export function extractCode(typed: string): string {
  const code = /\d{3}[\s-]?\d{3}/.exec(typed)?.[0] ?? typed;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
