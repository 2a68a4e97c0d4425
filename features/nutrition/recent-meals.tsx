import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { ChipRow } from '@/components/patterns/chip-row';
import { TouchableCard } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { mealsToRepeat } from '@/domain/nutrition/meals';
import type { Meal } from '@/domain/nutrition/records';
import { caloriesOf } from '@/domain/nutrition/totals';
import { useFormat } from '@/localization/use-format';
import { useCollection } from '@/services/live/use-live';
import { useProfile } from '@/services/session/profile';

import { MealPicture } from './meal-card';

/** About a week of meals. */
const MEALS_READ = 30;
const MEALS_OFFERED = 12;

export function useRecentMeals(): Meal[] {
  const { data } = useCollection('meals', {
    where: [['memberId', '==', useProfile().id]],
    orderBy: ['createdAt', 'desc'],
    limit: MEALS_READ,
  });
  return useMemo(() => mealsToRepeat(data ?? []).slice(0, MEALS_OFFERED), [data]);
}

interface RecentMealsProps {
  meals: Meal[];
  onPick: (meal: Meal) => void;
}

export function RecentMeals({ meals, onPick }: RecentMealsProps): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  if (meals.length === 0) return null;
  return (
    <Field label={t('meal.recent')}>
      <ChipRow>
        {meals.map((meal) => {
          const kcal = format.number(caloriesOf(meal));
          return (
            <TouchableCard
              key={meal.id}
              flush
              label={t('meal.logAgain', { name: meal.name, kcal })}
              onPress={() => onPick(meal)}
              className="flex-row items-center gap-2 p-2 pr-3"
            >
              <MealPicture meal={meal} size={40} />
              <View className="max-w-32">
                <Text variant="label" numberOfLines={1}>
                  {meal.name}
                </Text>
                <Text variant="caption" color="muted">{`${kcal} kcal`}</Text>
              </View>
            </TouchableCard>
          );
        })}
      </ChipRow>
    </Field>
  );
}
