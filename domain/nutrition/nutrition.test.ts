import fc from 'fast-check';

import { fitMacros, goalsSchema, macroSurplus, STARTING_GOALS } from './goals';
import { mealTypeAt } from './meal-types';
import { mealFormSchema, mealsToRepeat } from './meals';
import { caloriesOf, totalsOf } from './totals';
import { latestGlass, nextGlassMl, waterTotal } from './water';
import { parseNumber } from '../input/numbers';
import { problemOf } from '../refusal';

const meal = (details) => ({
  mealType: 'lunch',
  name: 'Menemen',
  kcal: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
  photoUrl: null,
  ...details,
});

describe('calories', () => {
  test.each([
    ['follow 4/4/9 when left empty', { proteinG: 10, carbsG: 20, fatG: 5.5 }, 170],
    ['stay as typed', { kcal: 300, proteinG: 10 }, 300],
    ['stay at a typed 0', { kcal: 0, carbsG: 10 }, 0],
    ['are 0 for a photo alone', { photoUrl: 'photo' }, 0],
  ])('%s', (_case, details, kcal) => expect(caloriesOf(meal(details))).toBe(kcal));

  test('add up over a day, with no floating-point dust in the grams', () => {
    expect(totalsOf([meal({ kcal: 500, fatG: 0.1 }), meal({ fatG: 0.2 }), meal({})])).toEqual({
      kcal: 502,
      proteinG: 0,
      carbsG: 0,
      fatG: 0.3,
    });
  });
});

describe('the meal form', () => {
  test.each([
    ['tr', '12,5', '1.800'],
    ['en', '12.5', '1,800'],
  ])('in %s takes %s g and %s kcal', (language, grams, kcal) => {
    const typed = {
      proteinG: parseNumber(grams, language).value,
      kcal: parseNumber(kcal, language).value,
    };
    expect(mealFormSchema.parse(meal(typed))).toMatchObject({ proteinG: 12.5, kcal: 1800 });
  });

  test.each([
    [{ kcal: 10_000 }, []],
    [{ name: '', photoUrl: 'photo' }, []],
    [{ kcal: 10_001 }, ['kcal too_big']],
    [{ kcal: -1 }, ['kcal too_small']],
    [{ fatG: -0.5 }, ['fatG too_small']],
    [{ fatG: 2000 }, ['fatG too_big']],
    [{ proteinG: 2000, carbsG: 501 }, ['kcal mealMacrosTooHigh']],
    [{ name: '  ' }, ['name mealUnnamed']],
  ])('with %j complains of %j', (details, complaints) => {
    const issues = mealFormSchema.safeParse(meal(details)).error?.issues ?? [];
    expect(issues.map((issue) => `${issue.path} ${problemOf(issue) ?? issue.code}`)).toEqual(
      complaints,
    );
  });

  test('rounds the calories of a food label to a whole number', () => {
    expect(mealFormSchema.parse(meal({ kcal: 87.6 })).kcal).toBe(88);
  });
});

test('recent meals hold the latest of each dish that has values', () => {
  const meals = [
    { name: 'Ispanaklı omlet', kcal: 200 },
    { name: 'ıspanaklı OMLET', kcal: 250 },
    { name: 'Simit', kcal: 280 },
    { name: 'Çorba' },
    { name: '', kcal: 90 },
  ].map((details, index) => meal({ ...details, createdAt: new Date(index) }));
  expect(mealsToRepeat(meals).map(({ kcal }) => kcal)).toEqual([280, 250]);
});

test.each([
  [2, 'snack'],
  [8, 'breakfast'],
  [11, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
])('at %i o’clock the meal offered is %s', (hour, type) => {
  expect(mealTypeAt(new Date(2027, 0, 7, hour))).toBe(type);
});

describe('goals', () => {
  test('start valid, with macros that match the calories', () => {
    expect(macroSurplus(goalsSchema.parse(STARTING_GOALS))).toBe(0);
  });

  test('fitted macros match any calorie goal', () => {
    const grams = fc.nat(1000);
    const kcal = fc.integer({ min: 1, max: 10_000 });
    fc.assert(
      fc.property(fc.record({ kcal, proteinG: grams, carbsG: grams, fatG: grams }), (goal) => {
        const fitted = goalsSchema.parse({ ...STARTING_GOALS, ...goal, ...fitMacros(goal) });
        expect(macroSurplus(fitted)).toBe(0);
      }),
      { seed: 1800 },
    );
  });
});

describe('water', () => {
  const glasses = (...sizes) => sizes.map((ml, index) => ({ ml, createdAt: new Date(index) }));

  test('stops at 10,000 ml a day', () => {
    expect(nextGlassMl(glasses(9000), 300)).toBe(300);
    expect(nextGlassMl(glasses(9000, 900), 300)).toBe(100);
    expect(() => nextGlassMl(glasses(9000, 1000), 300)).toThrow('waterLimitReached');
    expect(waterTotal(glasses(6000, 6000))).toBe(10_000);
  });

  test('minus takes the latest glass, whatever its size, and nothing from an empty day', () => {
    expect(latestGlass(glasses(250, 330, 200).reverse()).ml).toBe(200);
    expect(latestGlass([])).toBeUndefined();
  });
});
