import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SearchPage, SearchPostsData } from '@/api/generated';
import { searchPostsOptions } from '@/api/generated/@tanstack/react-query.gen';

const CACHE_TIME_MS = 60_000;

export type SearchParameters = NonNullable<SearchPostsData['query']> & { q: string };

/** The first hits of each section. The previous hits stay while the user types. */
export function useSearch(query: SearchParameters): UseQueryResult<SearchPage> {
  return useQuery({
    ...searchPostsOptions({ query }),
    placeholderData: keepPreviousData,
    // Each pause in typing adds a query, which must not displace the content kept for offline use.
    gcTime: CACHE_TIME_MS,
    meta: { persistence: 'none' },
  });
}
