/** Lower case with no accents and single spaces, so that `ispanak` matches `Ispanaklı`. */
export function foldText(text: string): string {
  return tidySpaces(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

export function tidySpaces(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Whether every word of the query occurs in text that `foldText` has already folded. */
export function matcherFor(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(' ');
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

export function firstName(name: string): string {
  return tidySpaces(name).split(' ')[0] ?? '';
}

export function initialsOf(name: string): string {
  const words = tidySpaces(name).split(' ');
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .replace(/i/g, 'İ')
    .toUpperCase();
}
