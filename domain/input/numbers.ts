import type { Language } from '../localized';
import { foldText } from './text';

export type ParsedNumber = { value: number } | { problem: 'numberInvalid' | 'numberAmbiguous' };

const THOUSANDS_MARK: Record<Language, string> = { tr: '.', en: ',' };

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const ONE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads a number with either decimal mark. `1.800` and `1,800` could be thousands or decimals:
 * the language's own thousands mark is taken as such, and the other one is sent back as unclear.
 * `units` are the words that may stand beside the number, such as `kcal` or `₺`.
 */
export function parseNumber(
  typed: string,
  language: Language,
  units: readonly string[] = [],
): ParsedNumber {
  const signed = units.reduce((text, unit) => withoutUnit(text, foldText(unit)), foldText(typed));
  const sign = /^[-−]/.test(signed) ? -1 : 1;
  const text = signed.replace(/^[-−+] ?/, '');

  const loneMark = ONE_GROUP.exec(text)?.[1];
  if (loneMark && loneMark !== THOUSANDS_MARK[language]) return { problem: 'numberAmbiguous' };

  const thousandsMark = GROUPED.exec(text)?.[1];
  const digits = thousandsMark ? text.split(thousandsMark).join('') : text;
  if (!PLAIN.test(digits)) return { problem: 'numberInvalid' };
  return { value: sign * Number(digits.replace(',', '.')) };
}

function withoutUnit(text: string, unit: string): string {
  if (text.endsWith(unit)) return text.slice(0, text.length - unit.length).trim();
  return text.startsWith(unit) ? text.slice(unit.length).trim() : text;
}
