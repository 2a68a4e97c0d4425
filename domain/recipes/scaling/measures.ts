import minBy from 'lodash/minBy';
import round from 'lodash/round';

import { FRACTIONS } from './quantities';
import type { UnitKind } from './units';
import type { Language } from '../../localized';

const isNear = (a: number, b: number): boolean => Math.abs(a - b) < 0.005;
const toNearest = (value: number, step: number): number =>
  round(Math.round(value / step) * step, 2);

export interface Conversion {
  kind: UnitKind;
  name: string;
  factor: number;
}

/** The unit that a cook would reach for instead: 1.5 kg for 1500 g, 1 tsp for ⅓ tbsp. */
export function handierUnit(
  kind: UnitKind,
  value: number,
  language: Language,
): Conversion | undefined {
  const pinch = { kind: 'pinch', name: language === 'tr' ? 'tutam' : 'pinch', factor: 1 } as const;
  if (kind === 'gram' && value >= 1000) return { kind: 'kilo', name: 'kg', factor: 1 / 1000 };
  if (kind === 'kilo' && value < 1) return { kind: 'gram', name: 'g', factor: 1000 };
  if (kind === 'millilitre' && value >= 1000)
    return { kind: 'litre', name: 'litre', factor: 1 / 1000 };
  if (kind === 'litre' && value < 1) return { kind: 'millilitre', name: 'ml', factor: 1000 };
  if (kind === 'cup' && value < 0.24) return { kind: 'tablespoon', name: 'tbsp', factor: 16 };
  if (kind === 'tablespoon' && value < 0.99 && !isNear(value, 1 / 2)) {
    return { kind: 'teaspoon', name: 'tsp', factor: 3 };
  }
  if (kind === 'teaspoon' && value > 2.99 && isNear(value, toNearest(value, 1.5))) {
    return { kind: 'tablespoon', name: 'tbsp', factor: 1 / 3 };
  }
  if ((kind === 'teaspoon' || kind === 'turkishTeaspoon') && value < 0.1) return pinch;
  return undefined;
}

const SPOON_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];

function toFraction(value: number): number {
  if (value < 0.22) return 1 / (2 * Math.round(1 / value / 2));
  const whole = Math.floor(value);
  return whole + (minBy(SPOON_FRACTIONS, (part) => Math.abs(whole + part - value)) ?? 0);
}

const isMetric = (kind: UnitKind): boolean =>
  ['gram', 'kilo', 'millilitre', 'litre'].includes(kind);

/** The nearest amount that can be weighed, spooned or counted out. */
export function measurable(value: number, kind: UnitKind): number {
  if (kind === 'kilo' || kind === 'litre') return round(value, 2);
  if (isMetric(kind))
    return toNearest(value, value < 1 ? 0.01 : value < 10 ? 0.1 : value < 100 ? 1 : 5);
  if (kind === 'pinch') return Math.max(1, Math.round(value));
  const [halvesFrom, wholesFrom] = kind === 'piece' || kind === 'pack' ? [1, 5] : [5, 20];
  return value < halvesFrom ? toFraction(value) : toNearest(value, value < wholesFrom ? 0.5 : 1);
}

/** English cooks write 1½; Turkish ones write 1,5, and `yarım` and `çeyrek` as words. */
export function printNumber(
  value: number,
  kind: UnitKind,
  language: Language,
  { words = true } = {},
): string {
  const decimal = String(value).replace('.', language === 'tr' ? ',' : '.');
  if (isMetric(kind) || Number.isInteger(value)) return decimal;
  if (language === 'tr') {
    if (words && value === 1 / 2) return 'yarım';
    if (words && value === 1 / 4) return 'çeyrek';
    if (value > 1 && value % 1 === 1 / 2) return decimal;
  }
  const glyph = Object.entries(FRACTIONS).find(([, part]) => isNear(part, value % 1))?.[0];
  return glyph ? `${Math.floor(value) || ''}${glyph}` : `1/${Math.round(1 / value)}`;
}
