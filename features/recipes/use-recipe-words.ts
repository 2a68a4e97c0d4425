import { useTranslation } from 'react-i18next';

import { splitSeconds } from '@/domain/recipes/durations';
import type { RecipeDetails } from '@/domain/recipes/records';
import { printNumber } from '@/domain/recipes/scaling/measures';
import { type Filter, isMealType } from '@/domain/recipes/search';
import { useFormat } from '@/localization/use-format';

interface RecipeWords {
  duration(seconds: number): string;
  servings(count: number): string;
  /** `245 kcal · 35 min` */
  summary(recipe: RecipeDetails): string;
  label(filter: Filter): string;
}

export function useRecipeWords(): RecipeWords {
  const { t } = useTranslation(['recipes', 'nutrition']);
  const format = useFormat();
  const duration = (total: number): string => {
    const parts = splitSeconds(total);
    return (['hours', 'minutes', 'seconds'] as const)
      .filter((unit) => parts[unit] > 0)
      .map((unit) => t(`duration.${unit}`, { amount: parts[unit] }))
      .join(' ');
  };
  return {
    duration,
    servings: (count) =>
      t('servingCount', {
        count: Math.ceil(count),
        amount: printNumber(count, 'piece', format.language, { words: false }),
      }),
    summary: ({ kcal, minutes }) =>
      `${format.number(kcal)} ${t('values.kcal')} · ${duration(minutes * 60)}`,
    label: (filter) =>
      isMealType(filter) ? t(`nutrition:mealTypes.${filter}`) : t(`filters.${filter}`),
  };
}
