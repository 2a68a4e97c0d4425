import { mdiArrowLeft } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Freshness } from '@/components/patterns/loaded';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import { GAP } from '@/constants/tokens';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';
import type { Live } from '@/services/live/live';
import { useParams } from '@/services/navigation';

import { SaveButton } from '../save-button';
import { useRecipe } from '../use-recipes';
import { useSavedRecipeIds } from '../use-saved-recipes';
import { WithRecipe } from '../with-recipe';
import { AddToMealsSheet } from './add-to-meals-sheet';
import { LargePicture } from './large-picture';
import { RecipeBody } from './recipe-body';
import { ShareButton } from './share-button';

const PICTURE_SHARE = 0.36;
/** The top bar and the rounded edge that overlaps the picture. */
const BAR_AND_EDGE = 96;

/** Floats over the picture, and turns solid once the text has scrolled up to it. */
function TopBar({ recipe, solid }: { recipe: Recipe; solid: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const saved = useSavedRecipeIds().has(recipe.id);
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
      <View className={`bg-page ${solid ? '' : 'opacity-70'}`} style={{ height: top }} />
      <View
        pointerEvents={solid ? 'auto' : 'box-none'}
        className={`flex-row items-center gap-2 border-b px-5 py-3 ${solid ? 'border-line bg-page' : 'border-transparent'}`}
      >
        <IconButton icon={mdiArrowLeft} label={t('back')} onPress={navigation.goBack} />
        <View pointerEvents="none" aria-hidden className="flex-1 px-1">
          {solid && (
            <Text variant="heading" numberOfLines={1}>
              {format.content(recipe.title)}
            </Text>
          )}
        </View>
        <ShareButton recipe={recipe} />
        <SaveButton recipe={recipe} saved={saved} />
      </View>
    </View>
  );
}

function RecipePage({ recipe, live }: { recipe: Recipe; live: Live<unknown> }): ReactElement {
  const { t } = useTranslation('recipes');
  const { language } = useFormat();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const pictureHeight = Math.min(useWindowDimensions().height * PICTURE_SHARE, 340);
  const [pastPicture, setPastPicture] = useState(false);
  const [adding, setAdding] = useState(false);

  return (
    <View className="flex-1 bg-page">
      <TopBar recipe={recipe} solid={pastPicture} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastPicture(nativeEvent.contentOffset.y > pictureHeight - BAR_AND_EDGE)
        }
      >
        <LargePicture recipe={recipe} height={pictureHeight + insets.top} />
        <View className="-mt-7 gap-3 rounded-t-sheet bg-page p-5">
          <Freshness live={live} />
          <RecipeBody recipe={recipe} language={language} />
        </View>
      </ScrollView>
      <View
        className="flex-row gap-2.5 border-t border-line bg-card px-5 pt-3"
        style={{ paddingBottom: insets.bottom + GAP }}
      >
        <Button
          variant="soft"
          label={t('meal.add')}
          onPress={() => setAdding(true)}
          className="shrink grow"
        />
        <Button
          label={t('cooking.start')}
          onPress={() => navigation.navigate('Cooking', { recipeId: recipe.id })}
          className="shrink grow"
        />
      </View>
      {adding && <AddToMealsSheet recipe={recipe} onClose={() => setAdding(false)} />}
    </View>
  );
}

export function RecipeScreen(): ReactElement {
  const live = useRecipe(useParams<'Recipe'>().recipeId);
  return (
    <WithRecipe live={live}>{(recipe) => <RecipePage recipe={recipe} live={live} />}</WithRecipe>
  );
}
