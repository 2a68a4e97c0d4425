import { foldText } from './text';

const LONGEST_TOKEN = 20;

/** Firestore cannot search text, so a user's record carries each prefix that should find it. */
export function searchTokensFor(user: { name: string; email: string; phone: string }): string[] {
  const words = [user.name, user.email, user.phone].flatMap(searchWords);
  return [
    ...new Set(
      words.flatMap((word) =>
        [...word].map((_, end, letters) => letters.slice(0, end + 1).join('')),
      ),
    ),
  ];
}

/** The words of a query in the form that tokens have, longest first. */
export function searchWords(query: string): string[] {
  const isPhone = /^[\d\s()+-]+$/.test(query);
  const text = isPhone ? query.replace(/\D/g, '').replace(/^0*(90)?/, '') : foldText(query);
  return text
    .split(' ')
    .filter(Boolean)
    .map((word) => [...word].slice(0, LONGEST_TOKEN).join(''))
    .sort((a, b) => b.length - a.length);
}
