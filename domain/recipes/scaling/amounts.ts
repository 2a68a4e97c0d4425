import { anyOf, quantitiesIn, type Quantity } from './quantities';
import { type Unit, unitAt } from './units';
import type { Language } from '../../localized';

export interface Amount extends Quantity {
  unit: Unit | undefined;
}

/** The words that show the number before them to be something other than an amount. */
const GIVEAWAYS = {
  share: /%|percent/,
  heat: /[°º]|degree|derece/,
  time: /(?:min|minute|hour|hr|day|night)s?\b|dakika|dk\b|saat|gun\b|gunluk|gece/,
  name: /numara|yagli\b(?! kag)|fat\b(?! garlic| clove)|spice|baharat|and half/,
  vague:
    /kac\b|miktar|few\b|little\b(?! gem)|bit\b|couple|lot\b|(?:\w+ )?amount|drizzle|squeeze|sprinkl|grind/,
  longerNumber: /yuz\b|hundred/,
  packSize: /(?:gram|kilo|litre|gr?|ml|kg|cm)'?l[iu]k/,
};
const NOT_AN_AMOUNT = new RegExp(
  `^ ?${anyOf(Object.values(GIVEAWAYS).map(({ source }) => source))}`,
);
/** With no unit after it, a number counts something only after one of these. */
const OPENS_A_COUNT =
  /(?:^[^\wö]*|[:+=~] ?|[-–—] |\b(?:of|from|about|approx\.?|or|and|plus|icin|yaklasik|veya|ya da|ve) )$/;
/** Turkish puts the description first: `orta boy 2 soğan`, `haşlanmış 3 yumurta`. */
const ENDS_A_DESCRIPTION = /\b(?:boy|orta|kucuk|buyuk|iri|olgun|taze|\w+m[iu]s|\w+[iu]nd[ae]) $/;
const OPENS_A_LIST_ITEM = /(?:, |\(|\bx )$/;
const NAMES_A_CUT = /^ ?(?:cm|mm|inch|in\b|santim|parmak)/;
const BEFORE_A_SIZE = /(?:(?:\bx|×) ?|\b(?:each|her biri|tanesi|into|per) (?:about |yaklasik )?)$/;
const AFTER_A_SIZE = /^\.? ?(?:each\b|apiece\b|per\b)/;

/** `400 g` in `2 x 400 g tins` or `1 kutu (400 g)` says how large each one is, not how much to use. */
function isSizeOfEach(plain: string, amount: Amount, unit: Unit, previous?: Amount): boolean {
  if (BEFORE_A_SIZE.test(plain.slice(0, amount.start))) return true;
  if (!previous) return false;
  const between = plain.slice(previous.unit?.end ?? previous.end, amount.start);
  if (AFTER_A_SIZE.test(plain.slice(unit.end))) return true;
  if (!previous.unit) return /^[ (-]*$/.test(between);
  return previous.unit.kind === 'pack' && !/\b(?:or|and|plus|veya|ya da|ve)\b|\+/.test(between);
}

function isCount(plain: string, amount: Amount, previous?: Amount): boolean {
  const [before, after] = [plain.slice(0, amount.start), plain.slice(amount.end)];
  if (!/^(?:[ )×]|x[ \d]|$)/.test(after)) return false;
  const isArticle = /^an?$/.test(plain.slice(amount.start, amount.end));
  if (previous && (isArticle || NAMES_A_CUT.test(after))) return false;
  if (!previous && ENDS_A_DESCRIPTION.test(before)) return true;
  return OPENS_A_COUNT.test(before) || (OPENS_A_LIST_ITEM.test(before) && !NAMES_A_CUT.test(after));
}

/** The numbers of an ingredient line that grow with the servings. */
export function amountsIn(plain: string, language: Language): Amount[] {
  const amounts: Amount[] = [];
  for (const quantity of quantitiesIn(plain, language)) {
    if (NOT_AN_AMOUNT.test(plain.slice(quantity.end))) continue;
    const amount = { ...quantity, unit: unitAt(plain, quantity.end) };
    const previous = amounts.at(-1);
    const grows = amount.unit
      ? !isSizeOfEach(plain, amount, amount.unit, previous)
      : isCount(plain, amount, previous);
    if (grows) amounts.push(amount);
  }
  return amounts;
}
