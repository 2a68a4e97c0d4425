import { mdiAccountGroup, mdiAccountPlus, mdiAccountSearch } from '@mdi/js';
import debounce from 'lodash/debounce';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/patterns/chip-row';
import { EmptyState } from '@/components/patterns/empty-state';
import { Screen } from '@/components/patterns/screen';
import { SearchField } from '@/components/patterns/search-field';
import { Button } from '@/components/primitives/button';
import { Chip } from '@/components/primitives/chip';

import { AddPersonSheet } from './add-person-sheet';
import { PeopleList } from './people-list';
import { PEOPLE_FILTERS, type PeopleFilter } from './people-search';

/** Each search reads from the server, so it waits for a pause in the typing. */
const TYPING_PAUSE_MS = 250;

export function MembersScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const [filter, setFilter] = useState<PeopleFilter>('everyone');
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const [searchSoon] = useState(() => debounce(setQuery, TYPING_PAUSE_MS));
  const [adding, setAdding] = useState(false);

  const type = (text: string): void => {
    setTyped(text);
    searchSoon(text.trim());
  };
  const showEveryone = (): void => {
    type('');
    searchSoon.flush();
    setFilter('everyone');
  };
  const whenEmpty =
    query === '' && filter === 'members' ? (
      <EmptyState
        icon={mdiAccountGroup}
        title={t('people.noMembers')}
        hint={t('person.addHint')}
        action={{ label: t('setUp.member.title'), onPress: () => setAdding(true) }}
      />
    ) : (
      <EmptyState
        icon={mdiAccountSearch}
        title={t('people.nobody')}
        hint={t(query === '' ? 'people.allSigned' : 'people.searchHint')}
        action={{ label: t('people.showEveryone'), onPress: showEveryone }}
      />
    );

  return (
    <Screen
      title={t('common:tabs.Members')}
      actions={
        <Button
          compact
          icon={mdiAccountPlus}
          label={t('common:add')}
          spokenLabel={t('person.add')}
          onPress={() => setAdding(true)}
        />
      }
      pinned={
        <>
          <SearchField label={t('people.search')} value={typed} onChange={type} />
          <ChipRow>
            {PEOPLE_FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`people.filters.${name}`)}
                selected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <PeopleList key={`${filter} ${query}`} filter={filter} query={query} whenEmpty={whenEmpty} />
      {adding && (
        <AddPersonSheet
          role={filter === 'staff' ? 'instructor' : 'member'}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
