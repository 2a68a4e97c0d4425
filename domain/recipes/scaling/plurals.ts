const IRREGULAR: [one: string, many: string][] = [
  ['leaf', 'leaves'],
  ['loaf', 'loaves'],
  ['half', 'halves'],
  ['tomato', 'tomatoes'],
  ['potato', 'potatoes'],
  ['mango', 'mangoes'],
  ['chilli', 'chillies'],
  ['chili', 'chilies'],
  ['cookie', 'cookies'],
  ['brioche', 'brioches'],
];

const UNCHANGING =
  /^(?:.{1,2}|tsp|tbsp?|dozen|\w*fish|bass|bream|salmon|trout|mackerel|squid|broccoli|celery|garlic|choi|ginger|\w+us|juice|zest|large|medium|small)$/;

/** An English noun for one (or less), or for more. */
export function inflect(word: string, many: boolean): string {
  const lower = word.toLowerCase();
  if (UNCHANGING.test(lower)) return word;
  const [one, more] = IRREGULAR.find((forms) => forms.includes(lower)) ?? regularForms(lower);
  const form = many ? more : one;
  return word === word.toUpperCase() ? form.toUpperCase() : word.charAt(0) + form.slice(1);
}

function regularForms(word: string): [string, string] {
  const one = word.replace(/ies$/, 'y').replace(/(ch|sh|ss|x)es$|([^s])s$/, '$1$2');
  if (/[^aeiou]y$/.test(one)) return [one, `${one.slice(0, -1)}ies`];
  return [one, /(?:ch|sh|s|x)$/.test(one) ? `${one}es` : `${one}s`];
}

/** A container after its size, as in `x 400 g tin tomatoes`. */
const CONTAINER = /^[^,]*?\d[^,]*?\b(can|tin|jar|packet|package|pack|bag|box|bottle|carton)e?s?\b/i;
/** The last word before a comma, a bracket, a preposition or a word on how to prepare it. */
const HEAD_NOUN =
  /^(?: \([^)]*\))?[^,(]*?([a-zà-ÿ]+)(?= ?(?:[,(;+.]|$)| (?:[-–—]|(?:of|for|to|or|and|with|in|on|at|from|plus|about|cut|beaten|\w+ly|(?:chopp|slic|dic|grat|peel|crush|minc|halv|juic|mash)ed(?= ?(?:[,(]|$| and| \w+ly)))\b))/i;

/** Makes the thing that is counted agree with its count: ` large egg, beaten` for two. */
export function inflectCounted(phrase: string, many: boolean): string {
  const head = (CONTAINER.exec(phrase) ?? HEAD_NOUN.exec(phrase))?.[0] ?? '';
  return head.replace(/[a-zà-ÿ]+$/i, (noun) => inflect(noun, many)) + phrase.slice(head.length);
}
