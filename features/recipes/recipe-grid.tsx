import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/primitives/card';
import { KEYBOARD_SCROLL_PROPS } from '@/components/primitives/keyboard';
import { Text } from '@/components/primitives/text';
import { GAP, GUTTER } from '@/constants/tokens';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';

import { RecipePicture } from './recipe-picture';
import { SaveButton } from './save-button';
import { useRecipeWords } from './use-recipe-words';

const RecipeCard = memo(function RecipeCard({ recipe, saved }: { recipe: Recipe; saved: boolean }) {
  const navigation = useNavigation();
  const title = useFormat().content(recipe.title);
  const summary = useRecipeWords().summary(recipe);
  return (
    <View className="grow px-1.5 pb-3">
      <TouchableCard
        flush
        label={`${title}, ${summary}`}
        onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
        className="grow"
      >
        <RecipePicture recipe={recipe} className="aspect-[6/5] w-full" />
        <View className="grow justify-between gap-0.5 px-3 pb-3 pt-2.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
      </TouchableCard>
      <View className="absolute right-2 top-0.5">
        <SaveButton small recipe={recipe} saved={saved} />
      </View>
    </View>
  );
});

interface RecipeGridProps {
  recipes: Recipe[];
  savedIds: ReadonlySet<string>;
  /** The grid returns to its top when this changes. */
  asked: string;
  empty: ReactElement;
}

export function RecipeGrid({ recipes, savedIds, asked, empty }: RecipeGridProps): ReactElement {
  const list = useRef<FlashListRef<Recipe>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);
  useScrollToTop(list);
  return (
    <FlashList
      {...KEYBOARD_SCROLL_PROPS}
      ref={list}
      data={recipes}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RecipeCard recipe={item} saved={savedIds.has(item.id)} />}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER - GAP / 2 }}
    />
  );
}
