import { tidySpaces } from '../input/text';
import { inLanguage, type Language, type Localized, otherLanguage } from '../localized';

const BULLET = /^(?:[-–—*•·▪▢☐✓✔◦]\ufe0f? ?)+/;
/** `1.` and `2)` number a list, where `1.5` is an amount. */
const NUMBERING =
  /^(?:(?:step|ad[ıi]m) ?\d+ ?[.:)-]?|\d{1,2}\.? ?ad[ıi]m\b:?|\d{1,2}(?:-?\)|\.(?!\d)))/i;

function tidyLines(pieces: string[]): string[] {
  return pieces
    .map((piece) => tidySpaces(piece).replace(BULLET, '').replace(NUMBERING, '').trim())
    .filter(Boolean);
}

/** A block that came as one line is cut where `runOn` matches. */
function split(block: string, runOn: RegExp): string[] {
  const lines = tidyLines(block.split(/[\r\n\u2028•▢]/));
  return lines.length === 1 ? tidyLines(block.split(runOn)) : lines;
}

export function splitIngredients(block: string): string[] {
  return split(block, /;|,\s+(?=[\d¼½¾⅓⅔]|yarım )(?![^(]*\))/);
}

export function splitSteps(block: string): string[] {
  return split(block.replace(/^\d{1,2} ?- ?(?=[^\d\s])/gm, ''), /(?<=[.!])\s+(?=\d{1,2}[.)]\s)/);
}

const TELLTALES: Localized<RegExp> = {
  tr: /[ğışİĞŞ]|\b(?:adet|tane|tuz|ve|dakika|bardagi|kasigi|yumurta)\b/,
  en: /\b(?:cups?|tbsp|tsp|salt|oil|of|and|the|minutes|eggs?)\b/i,
};

/** The lines for a reader, and the language they are really in, whichever box they were typed into. */
export function linesFor(
  content: Localized<string[]>,
  reader: Language,
): { lines: string[]; language: Language } {
  const lines = inLanguage(content, reader);
  const box = lines === content[reader] ? reader : otherLanguage(reader);
  const signsOf = (language: Language): number =>
    lines.filter((line) => TELLTALES[language].test(line)).length;
  return { lines, language: signsOf(otherLanguage(box)) > signsOf(box) ? otherLanguage(box) : box };
}
