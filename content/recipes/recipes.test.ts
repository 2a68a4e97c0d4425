import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { LANGUAGES } from '@/domain/localized';
import type { Allergen, Diet } from '@/domain/recipes/records';

import { STARTER_RECIPES } from '.';

const PICTURES = path.join(__dirname, 'pictures');

const RULED_OUT_BY: Record<Diet, Allergen[]> = {
  vegetarian: ['fish', 'shellfish'],
  vegan: ['fish', 'shellfish', 'milk', 'egg'],
  glutenFree: ['gluten'],
};

const FOUND_IN: Record<Allergen, RegExp> = {
  gluten: /\b(bulgur|oats|semolina|flour|bread)\b/,
  milk: /\b(milk|yoghurt|cheese|butter)\b/,
  egg: /\beggs?\b/,
  fish: /\b(salmon|sea bass|anchovies)\b/,
  shellfish: /\b(prawns|mussels)\b/,
  nuts: /\b(walnut|hazelnut|pistachio|almond)/,
  peanuts: /\bpeanut/,
  sesame: /\b(sesame|tahini)\b/,
  soy: /\b(soy|tofu)\b/,
  celery: /\b(celery|celeriac)\b/,
  mustard: /\bmustard\b/,
};

describe.each(Object.entries(STARTER_RECIPES))('%s', (id, recipe) => {
  const { title, ingredients, steps, diets, allergens } = recipe;
  const contains = (food: RegExp) => ingredients.en.some((line) => food.test(line));

  test('is written line for line in both languages', () => {
    expect(ingredients.tr).toHaveLength(ingredients.en.length);
    expect(steps.tr).toHaveLength(steps.en.length);
    expect(LANGUAGES.flatMap((language) => [title[language], ...steps[language]])).not.toContain(
      '',
    );
  });

  test('opens each ingredient line with its only amount', () => {
    for (const line of [...ingredients.tr, ...ingredients.en]) {
      expect(line).toMatch(/^[\d.,¼½¾]+ [^\d¼½¾]+$/);
    }
  });

  test('has calories within a tenth of what its macros give', () => {
    const fromMacros = 4 * recipe.proteinG + 4 * recipe.carbsG + 9 * recipe.fatG;
    expect(Math.abs(fromMacros - recipe.kcal)).toBeLessThanOrEqual(fromMacros / 10);
  });

  test('declares exactly the allergens in its ingredients', () => {
    const present = Object.entries(FOUND_IN).filter(([, food]) => contains(food));
    expect(new Set(allergens)).toEqual(new Set(present.map(([allergen]) => allergen)));
  });

  test('claims no diet that its allergens rule out', () => {
    const ruledOut = diets.flatMap((diet) => RULED_OUT_BY[diet]);
    expect(allergens.filter((allergen) => ruledOut.includes(allergen))).toEqual([]);
  });

  test('is tagged vegetarian unless it has meat or fish', () => {
    const hasFlesh = contains(/\b(beef|lamb|chicken)\b/) || contains(FOUND_IN.fish);
    expect(diets.includes('vegetarian')).toBe(!hasFlesh);
    expect(diets.includes('vegan') && (hasFlesh || contains(/\bhoney\b/))).toBe(false);
  });

  test('has a full-size picture', async () => {
    const picture = await sharp(path.join(PICTURES, `${id}.jpg`)).metadata();
    expect(picture).toMatchObject({ format: 'jpeg', width: 1200, height: 900 });
  });
});

test('no picture is shared or left over', () => {
  const pictures = readdirSync(PICTURES).map((name) =>
    readFileSync(path.join(PICTURES, name), 'base64'),
  );
  expect(pictures.length).toBe(Object.keys(STARTER_RECIPES).length);
  expect(new Set(pictures).size).toBe(pictures.length);
});
