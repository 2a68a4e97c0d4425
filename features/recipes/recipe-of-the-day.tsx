import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/patterns/skeleton';
import { Badge } from '@/components/primitives/badge';
import { TouchableCard } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { recipeIdFor } from '@/domain/recipes/recipe-of-the-day';
import { COOKBOOK_ID } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';
import { useLocalToday } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useRecord } from '@/services/live/use-live';

import { RecipePicture } from './recipe-picture';
import { useRecipeWords } from './use-recipe-words';
import { useRecipe } from './use-recipes';

const HEIGHT = 114;

/** Draws nothing where the studio has no recipe to offer. */
export function RecipeOfTheDay(): ReactElement | null {
  const { t } = useTranslation('recipes');
  const format = useFormat();
  const words = useRecipeWords();
  const navigation = useNavigation();
  const contents = useRecord('cookbook', COOKBOOK_ID);
  const recipeId = recipeIdFor(useLocalToday(), contents.data?.recipeIds ?? []);
  const { data, trouble } = combineLive({ contents, recipe: useRecipe(recipeId) });
  if (!data && !trouble) return <Skeleton heights={[HEIGHT]} />;
  if (!data?.recipe) return null;

  const { recipe } = data;
  const title = format.content(recipe.title);
  return (
    <TouchableCard
      flush
      label={`${t('forToday')}: ${title}, ${words.summary(recipe)}`}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      className="flex-row"
      style={{ minHeight: HEIGHT }}
    >
      <RecipePicture recipe={recipe} className="w-[38%]" />
      <View className="flex-1 items-start justify-center gap-1 px-3.5 py-3">
        <Badge label={t('forToday')} tone="clay" />
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {words.summary(recipe)}
        </Text>
      </View>
    </TouchableCard>
  );
}
