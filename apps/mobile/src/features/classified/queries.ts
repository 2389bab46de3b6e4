import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Classified, listClassifieds, type ListClassifiedsData } from '@/api/generated';
import {
  getClassifiedOptions,
  getClassifiedQueryKey,
  listClassifiedsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { seedQuery } from '@/api/seedQuery';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';

export function useClassifieds(query: ListClassifiedsData['query']): PagedQuery<Classified> {
  return usePagedQuery({
    queryKey: listClassifiedsQueryKey({ query }),
    fetchPage: (cursor, signal) => listClassifieds({ query: { ...query, cursor }, signal }),
  });
}

/** Until the ad loads, its screen shows this copy, which has no description or contact details. */
export function seedClassified(listedAd: Classified): void {
  seedQuery(getClassifiedQueryKey({ path: { id: listedAd.id } }), listedAd);
}

export function useClassified(id: string): UseQueryResult<Classified> {
  return useQuery(getClassifiedOptions({ path: { id } }));
}

/** Ignores a list's copy, since a form would erase the fields that it lacks. */
export function useCompleteClassified(id: string): UseQueryResult<Classified | undefined> {
  return useQuery({
    ...getClassifiedOptions({ path: { id } }),
    select: (ad) => (ad.description === undefined ? undefined : ad),
  });
}

export function cacheClassified(ad: Classified): void {
  queryClient.setQueryData(getClassifiedQueryKey({ path: { id: ad.id } }), ad);
}
