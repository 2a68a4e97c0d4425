import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/patterns/section';
import { Text } from '@/components/primitives/text';
import { MEAL_TYPES } from '@/domain/nutrition/meal-types';
import type { Meal } from '@/domain/nutrition/records';
import { totalsOf } from '@/domain/nutrition/totals';
import { useFormat } from '@/localization/use-format';

import { MealCard } from './meal-card';

interface MealListProps {
  meals: Meal[];
  onOpen: (meal: Meal) => void;
}

export const MealList = memo(function MealList({ meals, onOpen }: MealListProps): ReactElement[] {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const byType = groupBy(meals, 'mealType');

  return MEAL_TYPES.flatMap((type) => {
    const eaten = byType[type];
    if (!eaten) return [];
    const subtotal = (
      <Text variant="caption" color="muted">{`${format.number(totalsOf(eaten).kcal)} kcal`}</Text>
    );
    return (
      <Section key={type} title={t(`mealTypes.${type}`)} trailing={subtotal}>
        {eaten.map((meal) => (
          <MealCard key={meal.id} meal={meal} onPress={() => onOpen(meal)} />
        ))}
      </Section>
    );
  });
}, isEqual);
