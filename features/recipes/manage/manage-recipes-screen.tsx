import { mdiMagnify, mdiPlus, mdiSilverwareForkKnife } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Row } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { SearchField } from '@/components/patterns/search-field';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { KEYBOARD_SCROLL_PROPS } from '@/components/primitives/keyboard';
import { GUTTER } from '@/constants/tokens';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';
import { combineLive } from '@/services/live/live';

import { RecipePicture } from '../recipe-picture';
import { useRecipeWords } from '../use-recipe-words';
import { useRecipes, useRecipeSearch } from '../use-recipes';

function RecipeRow({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  return (
    <Card flush className="mb-2 pl-2.5 pr-3">
      <Row
        title={useFormat().content(recipe.title)}
        subtitle={useRecipeWords().summary(recipe)}
        leading={<RecipePicture recipe={recipe} className="h-14 w-14 rounded-xl" />}
        badge={recipe.published ? undefined : { label: t('manage.draft'), tone: 'amber' }}
        onPress={() => navigation.navigate('EditRecipe', { recipeId: recipe.id })}
      />
    </Card>
  );
}

export function ManageRecipesScreen(): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const published = useRecipes('published');
  const drafts = useRecipes('draft');
  const found = [...useRecipeSearch(drafts.data, query), ...useRecipeSearch(published.data, query)];

  return (
    <Screen
      scroll={false}
      title={t('manage.title')}
      pinned={<SearchField label={t('search')} value={query} onChange={setQuery} />}
      footer={
        <Button
          icon={mdiPlus}
          label={t('manage.new')}
          onPress={() => navigation.navigate('EditRecipe')}
        />
      }
    >
      <Loaded live={combineLive({ published, drafts })} gutter>
        {() => (
          <FlashList
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <RecipeRow recipe={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            {...KEYBOARD_SCROLL_PROPS}
            contentContainerStyle={{ paddingHorizontal: GUTTER }}
            ListEmptyComponent={
              query ? (
                <EmptyState
                  icon={mdiMagnify}
                  title={t('empty.search.title')}
                  hint={t('manage.noMatchHint')}
                  action={{ label: t('empty.showAll'), onPress: () => setQuery('') }}
                />
              ) : (
                <EmptyState
                  icon={mdiSilverwareForkKnife}
                  title={t('empty.cookbook.title')}
                  hint={t('manage.emptyHint')}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
