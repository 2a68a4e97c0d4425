import { sampleRecipe } from '@/test/support/recipes';

import { recipeSchema } from './contracts';
import { countdownText, durationsIn } from './durations';
import { ingredientsFor } from './ingredients';
import { splitIngredients, splitSteps } from './lines';
import { portionOf } from './portion';
import { recipeIdFor } from './recipe-of-the-day';
import { filterRecipes, searcherFor } from './search';
import { problemOf } from '../refusal';
import { addDays } from '../time/calendar-date';

const named = (id, tr, ingredients, details = {}) =>
  sampleRecipe({ id, title: { tr, en: '' }, ingredients: { tr: ingredients, en: [] }, ...details });

const cookbook = [
  named('borek', 'Börek', ['500 g ıspanak', '3 adet yufka'], { kcal: 420, minutes: 60 }),
  named('kofte', 'İçli köfte', ['300 g dana eti', '1 tatlı kaşığı tuz'], {
    mealTypes: ['dinner'],
    proteinG: 24,
    diets: [],
  }),
  named('omlet', 'Ispanaklı omlet', ['2 yumurta'], { mealTypes: ['breakfast'], kcal: 200 }),
  named('kabak', 'Kabak tatlısı', ['1 kg kabak'], { mealTypes: ['snack'], diets: ['vegan'] }),
];
const idsOf = (recipes) => recipes.map(({ id }) => id);

test.each([
  ['icli', ['kofte']],
  ['İÇLİ  KÖFTE ', ['kofte']],
  ['ispanak', ['omlet', 'borek']],
  ['ISPANAK, yumurta', ['omlet']],
  ['tatlı', ['kabak']],
  ['eti', ['kofte']],
  ['(.*', []],
  ['', ['borek', 'kofte', 'omlet', 'kabak']],
])('a search for "%s" finds %j, titles first', (query, ids) => {
  expect(idsOf(searcherFor(cookbook, 'en')(query))).toEqual(ids);
});

test.each([
  [['saved'], ['borek']],
  [
    ['breakfast', 'dinner'],
    ['kofte', 'omlet'],
  ],
  [['vegetarian'], ['borek', 'omlet', 'kabak']],
  [
    ['vegetarian', 'quick'],
    ['omlet', 'kabak'],
  ],
  [['vegan'], ['kabak']],
  [['highProtein'], ['kofte']],
  [['fitsToday'], ['omlet']],
])('the filters %j leave %j', (filters: any, ids) => {
  const reader = { savedIds: new Set(['borek']), kcalLeft: 200 };
  expect(idsOf(filterRecipes(cookbook, filters, reader))).toEqual(ids);
});

test.each([
  ['Kısık ateşte 20 dakika pişirin.', 'tr', [1200]],
  ['180 derecede 25-30 dk. pişirin', 'tr', [1500]],
  ['YARIM SAAT dinlendirin, 30 saniye çırpın.', 'tr', [1800, 30]],
  ['1 saat 15 dakika bekletin', 'tr', [4500]],
  ['Bir buçuk saatte pişer', 'tr', [5400]],
  ["Her yüzünü 3'er dakika kızartın", 'tr', [180]],
  ['On beş dakika demleyin', 'tr', [900]],
  ['2 yumurtayı kırın, 4 parçaya bölün', 'tr', []],
  ['Simmer for half an hour.', 'en', [1800]],
  ['Bake for an hour and a half.', 'en', [5400]],
  ['Chill for 1 hour and 10 minutes, then bake 8 to 10 mins.', 'en', [4200, 480]],
  ['Cook for 2 more minutes, then 2 minutes on the other side.', 'en', [120]],
  ['Heat a second pan to 200°C and mince 2 cloves.', 'en', []],
] as const)('"%s" offers timers of %s %j', (step, language, seconds) => {
  expect(durationsIn(step, language)).toEqual(seconds);
});

test('a countdown shows hours only when there are some', () => {
  expect([5, 245, 3845].map(countdownText)).toEqual(['0:05', '4:05', '1:04:05']);
});

test('a pasted block loses its bullets and numbers, and keeps its amounts', () => {
  expect(splitIngredients('• 1.5 cups oats\r\n\r\n - 2 eggs \n▢1,5 kg un\n3) salt')).toEqual([
    '1.5 cups oats',
    '2 eggs',
    '1,5 kg un',
    'salt',
  ]);
  expect(splitIngredients('1 onion, diced, 2 carrots; salt')).toEqual([
    '1 onion, diced',
    '2 carrots',
    'salt',
  ]);
  expect(splitSteps('1. Chop.\nStep 2: Fry.\n3- Serve.\n4. Adım: Ye.\n10-15 dk bekle')).toEqual([
    'Chop.',
    'Fry.',
    'Serve.',
    'Ye.',
    '10-15 dk bekle',
  ]);
  expect(splitSteps('1. Heat to 180. Chop. 2. Fry.')).toEqual(['Heat to 180. Chop.', 'Fry.']);
});

test('Turkish typed into the English box is scaled as Turkish', () => {
  const recipe = { servings: 1, ingredients: { tr: [], en: ['1 soğan', 'Yarım limon'] } };
  expect(ingredientsFor(recipe, 3, 'en').map(({ text }) => text)).toEqual(['3 soğan', '1,5 limon']);
});

test('a portion multiplies what is known, and leaves the rest unknown', () => {
  expect(portionOf({ kcal: 245, proteinG: 10.3, carbsG: 0, fatG: null }, 1.5)).toEqual({
    kcal: 368,
    proteinG: 15.5,
    carbsG: 0,
    fatG: null,
  });
});

test('every recipe has its day before one repeats', () => {
  const days = [0, 1, 2].map((offset) =>
    recipeIdFor(addDays('2027-02-27', offset), ['a', 'b', 'c']),
  );
  expect(days.sort()).toEqual(['a', 'b', 'c']);
  expect(recipeIdFor('2027-02-27', [])).toBeUndefined();
});

test('only a draft may lack steps, and no recipe may contradict its allergens', () => {
  const problems = (details) =>
    recipeSchema.safeParse(sampleRecipe(details)).error?.issues.map(problemOf);
  expect(problems({ steps: { tr: [], en: [] }, published: false })).toBeUndefined();
  expect(problems({ steps: { tr: [], en: [] } })).toEqual(['required']);
  expect(problems({ diets: ['glutenFree'], allergens: ['gluten'] })).toEqual([
    'dietContradictsAllergen',
  ]);
});
