import type { Recipe } from '@/domain/recipes/records';

export function sampleRecipe(details = {}): Recipe {
  return {
    id: 'porridge',
    published: true,
    title: { tr: 'Yulaf lapası', en: 'Porridge' },
    ingredients: {
      tr: ['1,5 su bardağı yulaf', '1 muz', 'Tarçın'],
      en: ['1½ cups oats', '1 banana', 'Cinnamon to taste'],
    },
    steps: {
      tr: ['Yulafı 5 dakika pişirin.', 'Muzla servis edin.'],
      en: ['Simmer the oats for 5 minutes.', 'Serve with the banana.'],
    },
    servings: 2,
    minutes: 10,
    mealTypes: ['lunch'],
    diets: ['vegetarian'],
    allergens: ['gluten'],
    kcal: 300,
    proteinG: 10,
    carbsG: 50,
    fatG: 6,
    imageUrl: null,
    blurhash: null,
    createdAt: new Date('2026-01-01'),
    ...details,
  };
}
