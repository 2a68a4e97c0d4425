import upperFirst from 'lodash/upperFirst';

import { type Amount, amountsIn } from './amounts';
import { handierUnit, measurable, printNumber } from './measures';
import { inflect, inflectCounted } from './plurals';
import { plainLetters } from './quantities';
import { tidySpaces } from '../../input/text';
import type { Language } from '../../localized';

export interface IngredientLine {
  text: string;
  /** The text again, in pieces, so that the amounts can be set in bold. */
  parts: { text: string; isAmount: boolean }[];
  /** A line such as `For the sauce:`, which is nothing to buy or tick off. */
  isHeading: boolean;
}

interface Rewritten {
  text: string;
  isMany: boolean;
}

function rewrite(line: string, amount: Amount, factor: number, language: Language): Rewritten {
  const { unit } = amount;
  const handier = unit && handierUnit(unit.kind, Math.min(...amount.values) * factor, language);
  const kind = (handier ?? unit)?.kind ?? 'piece';
  const scaled = amount.values.map((value) => value * factor * (handier?.factor ?? 1));
  const values = [...new Set(scaled.map((value) => measurable(value, kind)))];
  const isMany = Math.max(...values) > 1;
  const number = values
    .map((value) => printNumber(value, kind, language, { words: values.length === 1 }))
    .join('–');
  if (!unit) return { text: number, isMany };

  const name = handier?.name ?? line.slice(unit.start, unit.end);
  const needsSpace = name.length > 2 || /[a-z]$/.test(number);
  const gap = line.slice(amount.end, unit.start) || (needsSpace ? ' ' : '');
  const agreed = language === 'en' ? name.replace(/\w+$/, (word) => inflect(word, isMany)) : name;
  return { text: number + gap + agreed, isMany };
}

/** Multiplies the amounts of an ingredient line. Whatever cannot be read stays as written. */
export function scaleIngredient(
  written: string,
  factor: number,
  language: Language,
): IngredientLine {
  const line = tidySpaces(written).normalize('NFC');
  const amounts = amountsIn(plainLetters(line), language);
  const parts = [{ text: line.slice(0, amounts[0]?.start), isAmount: false }];

  amounts.forEach((amount, index) => {
    const end = amount.unit?.end ?? amount.end;
    let text = line.slice(amount.start, end);
    let rest = line.slice(end, amounts[index + 1]?.start);
    if (factor !== 1) {
      const scaled = rewrite(line, amount, factor, language);
      const wasMany = Math.max(...amount.values) > 1;
      text = amount.start === 0 ? upperFirst(scaled.text) : scaled.text;
      if (language === 'en' && !amount.unit && scaled.isMany !== wasMany) {
        rest = inflectCounted(rest, scaled.isMany);
      }
    }
    parts.push({ text, isAmount: true }, { text: rest, isAmount: false });
  });
  // `birer` has no form for 1½ or ¾, so its meaning moves to the end of the line.
  if (factor !== 1 && amounts.some(({ ofEach }) => ofEach)) {
    parts.push({ text: ' (her birinden)', isAmount: false });
  }

  return {
    text: parts.map(({ text }) => text).join(''),
    parts: parts.filter(({ text }) => text !== ''),
    isHeading: amounts.length === 0 && line.endsWith(':'),
  };
}
