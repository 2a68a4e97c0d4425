import { tidySpaces } from './text';

const EMAIL = /^[a-z0-9_'+-]+(\.[a-z0-9_'+-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/;

/** A Turkish keyboard turns I into ı and i into İ; in an address all four are plain i. */
export function normalizeEmail(typed: string): string {
  return tidySpaces(typed)
    .replace(/[İı]|i\u0307/g, 'i')
    .toLowerCase();
}

export function isEmail(normalized: string): boolean {
  return normalized.length <= 254 && EMAIL.test(normalized);
}
