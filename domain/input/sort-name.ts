import { foldText } from './text';

/** Each letter that Turkish adds, spelt so that it sorts straight after the letter before it. */
const AFTER: Record<string, string> = { ç: 'c~', ğ: 'g~', ı: 'h~', ö: 'o~', ş: 's~', ü: 'u~' };

/**
 * Firestore orders text by its bytes, which puts Çağla after Zeynep. This key's byte order is the
 * Turkish alphabet's, with the nameless last. The address makes it unique, so it can end a page.
 */
export function sortNameFor({ name, email }: { name: string; email: string }): string {
  const spelt = name
    .normalize('NFC')
    .replace(/I/g, 'ı')
    .toLowerCase()
    .replace(/[çğıöşü]/g, (letter) => AFTER[letter] ?? letter);
  return `${foldText(spelt) || '~'}  ${email}`;
}
