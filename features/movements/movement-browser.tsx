import { mdiMagnify, mdiYoga } from '@mdi/js';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/patterns/empty-state';
import { RowGroup } from '@/components/patterns/rows';
import { SearchField } from '@/components/patterns/search-field';
import { Button } from '@/components/primitives/button';
import { Chip } from '@/components/primitives/chip';
import { foldText, matcherFor } from '@/domain/input/text';
import { type Discipline, DISCIPLINES, type Movement } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

import type { MovementsById } from './use-movements';

const PAGE = 30;

interface MovementBrowserProps {
  movements: MovementsById;
  withArchived?: boolean;
  renderRow: (movement: Movement) => ReactElement;
}

/** The library, searched by name in either language or by body area. */
export function MovementBrowser({
  movements,
  withArchived = false,
  renderRow,
}: MovementBrowserProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [discipline, setDiscipline] = useState<Discipline>();
  const [shown, setShown] = useState(PAGE);

  const library = useMemo(
    () =>
      sortBy(
        Object.values(movements).filter((movement) => withArchived || !movement.archived),
        'archived',
        ({ name }) => foldText(format.content(name)),
      ).map((movement) => ({
        movement,
        words: foldText(
          `${movement.name.tr} ${movement.name.en} ${movement.discipline} ${t(`areas.${movement.targetArea}`)}`,
        ),
      })),
    [movements, withArchived, format, t],
  );
  if (library.length === 0)
    return <EmptyState icon={mdiYoga} title={t('library.empty')} hint={t('library.emptyHint')} />;

  const matches = matcherFor(query);
  const found = library.flatMap(({ movement, words }) =>
    matches(words) && (!discipline || movement.discipline === discipline) ? movement : [],
  );
  const showAll = (): void => {
    setQuery('');
    setDiscipline(undefined);
  };

  return (
    <>
      <SearchField label={t('library.search')} value={query} onChange={setQuery} />
      <View
        role="radiogroup"
        aria-label={t('fields.discipline')}
        className="flex-row flex-wrap gap-2"
      >
        {[undefined, ...DISCIPLINES].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option ? t(`disciplines.${option}`) : t('common:all')}
            selected={option === discipline}
            onPress={() => setDiscipline(option)}
          />
        ))}
      </View>
      {found.length > 0 ? (
        <RowGroup>{found.slice(0, shown).map(renderRow)}</RowGroup>
      ) : (
        <EmptyState
          icon={mdiMagnify}
          title={t('library.noMatch')}
          hint={t('library.noMatchHint')}
          action={{ label: t('showAll'), onPress: showAll }}
        />
      )}
      {found.length > shown && (
        <Button
          variant="link"
          label={t('common:showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
