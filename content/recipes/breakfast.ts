import type { RecipeContent } from '@/domain/recipes/records';

export const BREAKFAST_RECIPES: Record<string, RecipeContent> = {
  'berry-oat-bowl': {
    title: { tr: 'Orman meyveli yulaf kasesi', en: 'Berry oat bowl' },
    servings: 2,
    minutes: 10,
    mealTypes: ['breakfast'],
    diets: ['vegetarian'],
    allergens: ['gluten', 'milk', 'nuts'],
    kcal: 365,
    proteinG: 14,
    carbsG: 56,
    fatG: 12,
    ingredients: {
      tr: [
        '6 yemek kaşığı yulaf ezmesi',
        '1,5 su bardağı yarım yağlı süt',
        '2 yemek kaşığı süzme yoğurt',
        '1 küçük muz',
        '4 çilek',
        '100 g yaban mersini ve ahududu',
        '15 g ceviz içi',
        '1 tatlı kaşığı chia tohumu',
        '2 tatlı kaşığı bal',
      ],
      en: [
        '60 g rolled oats',
        '300 ml semi-skimmed milk',
        '2 tbsp strained yoghurt',
        '1 small banana',
        '4 strawberries',
        '100 g blueberries and raspberries',
        '15 g walnuts',
        '1 tsp chia seeds',
        '2 tsp honey',
      ],
    },
    steps: {
      tr: [
        'Yulafı ve sütü küçük bir tencereye alın. Orta ateşte, karıştırarak koyulaşana kadar 5 dakika pişirin.',
        'Ocaktan alıp 2 dakika dinlendirin. Bu sırada muzu dilimleyin, çilekleri ortadan kesin.',
        'Yulafı kaselere paylaştırın. Ortasına yoğurdu koyun, çevresine meyveleri ve cevizi dizin.',
        'Chia tohumunu serpin, balı gezdirip ılık servis edin.',
      ],
      en: [
        'Put the oats and milk in a small pan. Stir over a medium heat for 5 minutes, until creamy.',
        'Take off the heat and leave for 2 minutes. Meanwhile, slice the banana and halve the strawberries.',
        'Spoon the oats into bowls. Put the yoghurt in the middle and arrange the fruit and walnuts around it.',
        'Scatter with the chia seeds, drizzle with the honey and serve warm.',
      ],
    },
  },
};
