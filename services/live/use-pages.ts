import { useState } from 'react';

import type { CollectionName, Collections } from '@/domain/collections';

import type { Live } from './live';
import type { Search } from './source';
import { useCollection } from './use-live';

export interface Pages<T> extends Live<T[]> {
  /** How many records the data was asked to hold. */
  limit: number;
  hasMore: boolean;
  loadingMore: boolean;
  showMore: () => void;
}

/** A live search that grows by `limit` records at a time. What is shown stays while more loads. */
export function usePages<Name extends CollectionName>(
  collection: Name,
  search: Search<keyof Collections[Name] & string> & { limit: number },
): Pages<Collections[Name]> {
  const [limits, setLimits] = useState({ before: search.limit, asked: search.limit });
  const before = useCollection(collection, { ...search, limit: limits.before });
  const asked = useCollection(collection, { ...search, limit: limits.asked });
  const [shown, limit] = asked.data ? [asked, limits.asked] : [before, limits.before];
  return {
    ...shown,
    trouble: asked.trouble,
    limit,
    hasMore: shown.data?.length === limit,
    loadingMore: !asked.data && !asked.trouble,
    showMore: () => setLimits({ before: limit, asked: limit + search.limit }),
  };
}
