import { mdiHeartOutline, mdiMagnify, mdiSilverwareForkKnife } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/patterns/chip-row';
import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { SearchField } from '@/components/patterns/search-field';
import { Chip } from '@/components/primitives/chip';
import { Text } from '@/components/primitives/text';
import { type Filter, filterRecipes, FILTERS } from '@/domain/recipes/search';
import { useNutritionDay } from '@/features/nutrition/use-nutrition-day';
import { useFormat } from '@/localization/use-format';
import { useLocalToday } from '@/services/clock';

import { RecipeGrid } from './recipe-grid';
import { useRecipeWords } from './use-recipe-words';
import { useRecipes, useRecipeSearch } from './use-recipes';
import { useSavedRecipeIds } from './use-saved-recipes';

const EMPTY_ICONS = {
  cookbook: mdiSilverwareForkKnife,
  saved: mdiHeartOutline,
  search: mdiMagnify,
};

function NoRecipes(props: { reason: keyof typeof EMPTY_ICONS; showAll: () => void }): ReactElement {
  const { reason, showAll } = props;
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const openDiary = (): void =>
    navigation.navigate('Tabs', { screen: 'Nutrition', params: { view: 'today' } });
  return (
    <EmptyState
      icon={EMPTY_ICONS[reason]}
      title={t(`empty.${reason}.title`)}
      hint={t(`empty.${reason}.hint`)}
      action={
        reason === 'cookbook'
          ? { label: t('empty.openDiary'), onPress: openDiary }
          : { label: t('empty.showAll'), onPress: showAll }
      }
    />
  );
}

/** Scrolls by itself and sets its own gutter. */
export function Cookbook(): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const format = useFormat();
  const words = useRecipeWords();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filter[]>([]);
  const live = useRecipes('published');
  const savedIds = useSavedRecipeIds();
  const kcalLeft = useNutritionDay(useLocalToday()).data?.kcalLeft;
  const found = useRecipeSearch(live.data, query);
  const shown = useMemo(
    () => filterRecipes(found, filters, { savedIds, kcalLeft: kcalLeft ?? Infinity }),
    [found, filters, savedIds, kcalLeft],
  );
  const showAll = (): void => {
    setQuery('');
    setFilters([]);
  };
  const narrowedBy = filters.includes('saved') && savedIds.size === 0 ? 'saved' : 'search';

  return (
    <View className="flex-1">
      <View className="gap-3 px-5 pb-3">
        <SearchField label={t('search')} value={query} onChange={setQuery} />
        <ChipRow>
          <Chip
            role="checkbox"
            label={t('common:all')}
            selected={filters.length === 0}
            onPress={() => setFilters([])}
          />
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              role="checkbox"
              label={words.label(filter)}
              selected={filters.includes(filter)}
              onPress={() => setFilters(xor(filters, [filter]))}
            />
          ))}
        </ChipRow>
        {filters.includes('fitsToday') && kcalLeft !== undefined && (
          <Text variant="caption" color="muted">
            {t('kcalLeft', { kcal: format.number(Math.max(0, kcalLeft), 0) })}
          </Text>
        )}
      </View>
      <Loaded live={live} gutter skeleton={[200, 200]}>
        {(all) => (
          <RecipeGrid
            recipes={shown}
            savedIds={savedIds}
            asked={[query, ...filters].join()}
            empty={
              <NoRecipes reason={all.length > 0 ? narrowedBy : 'cookbook'} showAll={showAll} />
            }
          />
        )}
      </Loaded>
    </View>
  );
}
