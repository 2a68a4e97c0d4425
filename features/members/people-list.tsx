import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Loaded } from '@/components/patterns/loaded';
import { Row, RowGroup } from '@/components/patterns/rows';
import { ShowMore } from '@/components/patterns/show-more';
import { Avatar } from '@/components/primitives/avatar';
import { displayPhone } from '@/domain/input/phone';
import { displayName } from '@/domain/studio/people';
import { mapLive } from '@/services/live/live';
import { usePages } from '@/services/live/use-pages';

import { hasEveryWord, type PeopleFilter, peopleSearch } from './people-search';
import { useStandingBadge } from './use-standing-badge';

interface PeopleListProps {
  filter: PeopleFilter;
  query: string;
  whenEmpty: ReactElement;
}

export function PeopleList({ filter, query, whenEmpty }: PeopleListProps): ReactElement {
  const { navigate } = useNavigation();
  const badgeFor = useStandingBadge();
  const pages = usePages('users', peopleSearch(filter, query));
  const found = mapLive(pages, (people) => people.filter(hasEveryWord(query)));

  // A page of people named Yılmaz may hold no Zeynep Yılmaz, though the next one does.
  const lookFurther = found.data?.length === 0 && pages.hasMore && !pages.trouble;
  const { loadingMore, showMore } = pages;
  useEffect(() => {
    if (lookFurther && !loadingMore) showMore();
  }, [lookFurther, loadingMore, showMore]);

  return (
    <Loaded live={found} skeleton={[64, 64, 64, 64, 64]}>
      {(people) => (
        <>
          {people.length === 0 && !pages.hasMore && whenEmpty}
          {people.length > 0 && (
            <RowGroup>
              {people.map((person) => (
                <Row
                  key={person.id}
                  leading={<Avatar name={displayName(person)} />}
                  title={displayName(person)}
                  subtitle={person.name && (displayPhone(person.phone) || person.email)}
                  badge={badgeFor(person)}
                  onPress={() => navigate('Member', { memberId: person.id })}
                />
              ))}
            </RowGroup>
          )}
          <ShowMore pages={pages} />
        </>
      )}
    </Loaded>
  );
}
