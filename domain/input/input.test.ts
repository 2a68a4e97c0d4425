import { parseNumber } from './numbers';
import { emailSchema, personNameSchema, phoneSchema } from './schemas';
import { searchTokensFor, searchWords } from './search-tokens';
import { foldText, initialsOf, matcherFor } from './text';

describe('numbers', () => {
  test.each([
    ['12,5', 'tr', 12.5],
    ['1.800', 'tr', 1800],
    ['12.5', 'en', 12.5],
    ['1,800', 'en', 1800],
    ['12.5', 'tr', 12.5],
    ['12,5', 'en', 12.5],
    ['0,125', 'en', 0.125],
    ['10.000,50', 'en', 10000.5],
    ['1,000,000', 'tr', 1000000],
    [' 1\u00a0800 KCAL ', 'tr', 1800],
    [',5', 'tr', 0.5],
    ['-3', 'en', -3],
  ])('%j in %s is %d', (typed, language, value) => {
    expect(parseNumber(typed, language, ['kcal'])).toEqual({ value });
  });

  test.each([
    ['1,800', 'tr', 'numberAmbiguous'],
    ['1.800', 'en', 'numberAmbiguous'],
    ['1.2.3', 'tr', 'numberInvalid'],
    ['1 5', 'tr', 'numberInvalid'],
    ['2 litre', 'tr', 'numberInvalid'],
    ['1e3', 'en', 'numberInvalid'],
  ])('%j in %s is refused as %s', (typed, language, problem) => {
    expect(parseNumber(typed, language, ['ml'])).toEqual({ problem });
  });
});

test.each([' INFO@EXAMPLE.COM ', 'İNFO@example.com', 'ınfo@example.com\u200b'])(
  'the address %j is info@example.com',
  (typed) => expect(emailSchema.parse(typed)).toBe('info@example.com'),
);

test.each(['info@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  'the address %j is refused',
  (typed) => expect(emailSchema.safeParse(typed).success).toBe(false),
);

test.each([
  '0532 000 00 00',
  '(532) 000-00-00',
  '+90 532 000 0000',
  '905320000000',
  '0090 532 000 00 00',
])('the phone number %j is +905320000000', (typed) =>
  expect(phoneSchema.parse(typed)).toBe('+905320000000'),
);

test('a name loses its stray spaces', () => {
  expect(personNameSchema.parse('  Işıl   Çağlar ')).toBe('Işıl Çağlar');
  expect(initialsOf('ipek nur şahin')).toBe('İŞ');
});

test.each([
  ['icli', 'İçli köfte'],
  ['ispanak', 'Ispanaklı omlet'],
  ['KÖFTE  İÇLİ', 'İçli köfte'],
])('%j finds %j', (query, title) => {
  expect(matcherFor(query)(foldText(title))).toBe(true);
});

test.each(['isil', 'ÇAĞ', 'isil@ex', '0532 000', '+90 532'])('%j finds a member', (query) => {
  const tokens = searchTokensFor({
    name: 'Işıl Çağlar',
    email: 'isil@example.com',
    phone: '+905320000000',
  });
  expect(tokens).toContain(searchWords(query)[0]);
});
