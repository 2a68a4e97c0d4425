import { searchWords } from '@/domain/input/search-tokens';
import { STAFF, type User } from '@/domain/user';
import type { Search } from '@/services/live/source';

type UserSearch = Required<Search<keyof User>>;

const PAGE_SIZE = 40;

const CONDITIONS = {
  everyone: [],
  members: [['role', '==', 'member']],
  staff: [['role', 'in', STAFF]],
  unsigned: [
    ['role', '==', 'member'],
    ['registrationComplete', '==', false],
  ],
} satisfies Record<string, UserSearch['where']>;

export type PeopleFilter = keyof typeof CONDITIONS;
export const PEOPLE_FILTERS = Object.keys(CONDITIONS) as PeopleFilter[];

/** Firestore can look for only one word, so it gets the longest; `hasEveryWord` checks the rest. */
export function peopleSearch(filter: PeopleFilter, query: string): UserSearch {
  const where: UserSearch['where'] = [...CONDITIONS[filter]];
  const [longest] = searchWords(query);
  if (longest) where.push(['searchTokens', 'array-contains', longest]);
  return { where, orderBy: ['sortName', 'asc'], limit: PAGE_SIZE };
}

export function hasEveryWord(query: string): (person: User) => boolean {
  const words = searchWords(query);
  return ({ searchTokens }) => words.every((word) => searchTokens.includes(word));
}
