import isEqual from 'lodash/isEqual';
import lte from 'lodash/lte';
import maxBy from 'lodash/maxBy';

import type { Filter } from '@/domain/filters';

import type { CacheEntry } from './cache-storage';
import type { Source } from './source';

/** Whether every record that matches `requestedFilter` also matches `cachedFilter`. */
function coversFilter(cachedFilter: Filter, requestedFilter: Filter): boolean {
  const [cachedField, cachedOperator, cachedValue] = cachedFilter;
  const [field, operator, value] = requestedFilter;
  if (cachedField !== field || cachedOperator !== operator) return false;
  return operator === '>=' ? lte(cachedValue, value) : isEqual(cachedValue, value);
}

function coversQuery(cachedSource: Source, requestedSource: Source): boolean {
  const { where: cachedFilters = [], ...cachedOptions } = cachedSource;
  const { where: requestedFilters = [], ...requestedOptions } = requestedSource;
  return (
    isEqual(cachedOptions, requestedOptions) &&
    cachedFilters.length === requestedFilters.length &&
    cachedFilters.every((cachedFilter) =>
      requestedFilters.some((requestedFilter) => coversFilter(cachedFilter, requestedFilter)),
    )
  );
}

function coversSource(entry: CacheEntry, source: Source): boolean {
  if (entry.source.collection !== source.collection) return false;
  if (source.id === undefined) return coversQuery(entry.source, source);
  return entry.records.some(({ id }) => id === source.id);
}

/**
 * Returns the newest entry that contains the records of an uncached `source`. For a document that is
 * a list that includes it. For a query it is the same query with an earlier `>=` bound, so that a
 * "from today" query is served from the previous day's entry.
 */
export function findFallbackEntry(entries: CacheEntry[], source: Source): CacheEntry | undefined {
  return maxBy(
    entries.filter((entry) => coversSource(entry, source)),
    'updatedAt',
  );
}
