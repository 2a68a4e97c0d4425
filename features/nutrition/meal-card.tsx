import { mdiBowlMix, mdiEggFried, mdiFoodApple, mdiSilverwareForkKnife } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/media-image';
import { UnsentBadge } from '@/components/outbox/unsent-badge';
import { TouchableCard } from '@/components/primitives/card';
import type { IconPath } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import type { MealType } from '@/domain/nutrition/meal-types';
import { MACROS, type Meal } from '@/domain/nutrition/records';
import { caloriesOf, hasValues } from '@/domain/nutrition/totals';
import { useRecipeWords } from '@/features/recipes/use-recipe-words';
import { useFormat } from '@/localization/use-format';
import { useSendState } from '@/services/outbox/use-send-state';

const ICONS: Record<MealType, IconPath> = {
  breakfast: mdiEggFried,
  lunch: mdiBowlMix,
  dinner: mdiSilverwareForkKnife,
  snack: mdiFoodApple,
};

export function MealPicture({ meal, size }: { meal: Meal; size: number }): ReactElement {
  return (
    <MediaImage
      path={meal.photoUrl ?? meal.recipe?.imageUrl}
      icon={ICONS[meal.mealType]}
      tone="clay"
      className="rounded-xl"
      style={{ width: size, height: size }}
    />
  );
}

/** The portion of a recipe, the macros of anything else, or an invitation to add them. */
function useMealDetail(meal: Meal): string {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const { servings } = useRecipeWords();
  if (!hasValues(meal)) return t('meal.addValues');
  if (meal.recipe) return servings(meal.recipe.servings);
  return MACROS.flatMap((macro) => {
    const grams = meal[macro];
    return grams === null
      ? []
      : `${t(`meal.macroLetters.${macro}`)}\u00a0${format.number(grams)}\u00a0g`;
  }).join(' · ');
}

export function MealCard({ meal, onPress }: { meal: Meal; onPress: () => void }): ReactElement {
  const { t } = useTranslation('nutrition');
  const name = meal.name || t('meal.untitled');
  const kcal = useFormat().number(caloriesOf(meal));
  const detail = useMealDetail(meal);
  const sendState = useSendState('meals', [meal.id]);
  const spoken = [name, `${kcal} kcal`, detail, sendState !== 'sent' && t(`outbox.${sendState}`)];

  return (
    <TouchableCard
      flush
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5 pl-3 pr-4"
    >
      <MealPicture meal={meal} size={50} />
      <View className="flex-1 items-start">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" color={hasValues(meal) ? 'muted' : 'brand'}>
            {detail}
          </Text>
        ) : null}
        <UnsentBadge collection="meals" ids={[meal.id]} className="mt-1" />
      </View>
      <Text variant="strong">{kcal}</Text>
    </TouchableCard>
  );
}
