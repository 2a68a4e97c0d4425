import { parseNumber } from '../../input/numbers';
import type { Language, Localized } from '../../localized';

export const FRACTIONS: Record<string, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
  '⅞': 7 / 8,
};

const PLAIN: Record<string, string> = {
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  ş: 's',
  ü: 'u',
  '’': "'",
  '⁄': '/',
};

/**
 * Lower case without Turkish letters, position for position, so that a match points into the
 * original. The ö stays, because `ön pişirilmiş` (precooked) does not count to ten (`on`).
 */
export function plainLetters(text: string): string {
  return text
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/[çğışü’⁄]/g, (letter) => PLAIN[letter] ?? letter);
}

export const anyOf = (words: string[]): string =>
  `(?:${[...words].sort((a, b) => b.length - a.length).join('|')})`;

const counting = (words: string, first: number, step: number): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

function numberWords(ones: [string, number][], tens: [string, number][]): Record<string, number> {
  const compounds = tens.flatMap(([ten, tenValue]) =>
    ones.flatMap(([one, value]) =>
      [' ', '-', ''].map((joint) => [ten + joint + one, tenValue + value]),
    ),
  );
  return Object.fromEntries([...ones, ...tens, ...compounds]);
}

const WORDS: Localized<Record<string, number>> = {
  tr: {
    ...numberWords(
      [...counting('bir iki uc dört bes alti yedi sekiz dokuz', 1, 1), ['dort', 4]],
      counting('on yirmi otuz kirk elli', 10, 10),
    ),
    ...{ yarim: 1 / 2, ceyrek: 1 / 4, 'ucte bir': 1 / 3, 'ucte iki': 2 / 3 },
    ...{ 'dörtte bir': 1 / 4, 'dörtte uc': 3 / 4, 'uc ceyrek': 3 / 4 },
  },
  en: {
    ...numberWords(
      counting('one two three four five six seven eight nine', 1, 1),
      counting('twenty thirty forty fifty', 20, 10),
    ),
    ...Object.fromEntries(counting('ten eleven twelve thirteen fourteen fifteen', 10, 1)),
    ...{ a: 1, an: 1, half: 1 / 2, 'a half': 1 / 2, quarter: 1 / 4, 'a quarter': 1 / 4 },
    ...{ 'a third': 1 / 3, 'one third': 1 / 3, 'two thirds': 2 / 3, 'three quarters': 3 / 4 },
  },
};

const GLYPH = `[${Object.keys(FRACTIONS).join('')}]`;
const DIGITS = `(?:\\d+(?: and | |-))?\\d+ ?/ ?\\d+|(?:\\d+ ?)?${GLYPH}|\\d+(?:[.,]\\d+)*|\\.\\d+`;
const AND_A_HALF = ' ?(?:bucuk|and a half)';
const ARTICLE = '(?: of)? an?';
const RANGE_MARK = ' ?[-–—] ?| (?:to|or|ila|veya|ya da) ';

function patternFor(language: Language): RegExp {
  const word = anyOf(Object.keys(WORDS[language]));
  const number = `(?:${DIGITS}|${word}(?=s?[ae]r\\b|bucuk|[^a-zö]|$))(?:${AND_A_HALF})?`;
  // In Turkish two number words side by side are a range: `bir iki dal`.
  const mark = language === 'tr' ? `${RANGE_MARK}|(?<=[a-z]) (?=${word} )` : RANGE_MARK;
  const ending = language === 'tr' ? "('?s?[ae]r\\b)?" : `(?:${ARTICLE}\\b)?`;
  return new RegExp(`(?<![\\wö%#'.])(${number})(?:(${mark})(${number}))?${ending}`, 'g');
}

const PATTERNS = { tr: patternFor('tr'), en: patternFor('en') };

function valueOf(text: string, language: Language): number {
  const base = text.replace(new RegExp(`${AND_A_HALF}$`), '');
  if (base !== text) return valueOf(base, language) + 1 / 2;
  const glyph = FRACTIONS[text.slice(-1)];
  if (glyph) return Number(text.slice(0, -1)) + glyph;
  const [, whole = 0, over, under] = /^(?:(\d+)[^\d/]+)?(\d+) ?\/ ?(\d+)$/.exec(text) ?? [];
  if (over) return Number(whole) + Number(over) / Number(under);
  const parsed = parseNumber(text, language);
  return 'value' in parsed ? parsed.value : (WORDS[language][text] ?? NaN);
}

export interface Quantity {
  start: number;
  end: number;
  /** One value, or the two ends of a range. */
  values: number[];
  /** Written as `birer` or `2'şer`: this much of each of the things that follow. */
  ofEach: boolean;
}

/** Every number in text that `plainLetters` has been over, in digits or in words. */
export function quantitiesIn(plain: string, language: Language): Quantity[] {
  return [...plain.matchAll(PATTERNS[language])].flatMap((match) => {
    const [text, first = '', , second, ofEach] = match;
    const low = valueOf(first, language);
    const high = second === undefined ? undefined : valueOf(second, language);
    if (!(low > 0 && low < 100_000)) return [];
    // `2-400 g tins` counts tins; it is no range.
    const isFalseRange = high !== undefined && !(high > low && high <= low * 10);
    return {
      start: match.index,
      end: match.index + (isFalseRange ? first : text).length,
      values: high === undefined || isFalseRange ? [low] : [low, high],
      ofEach: ofEach !== undefined,
    };
  });
}
