import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Classified, listClassifieds, type ListClassifiedsData } from '@/api/generated';
import {
  getClassifiedOptions,
  getClassifiedQueryKey,
  listClassifiedsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { findListedItem, type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';

export function useClassifieds(query: ListClassifiedsData['query']): PagedQuery<Classified> {
  return usePagedQuery({
    queryKey: listClassifiedsQueryKey({ query }),
    fetchPage: (cursor, signal) => listClassifieds({ query: { ...query, cursor }, signal }),
  });
}

/** Until it loads, the data is the list's copy, without the description and the contact details. */
export function useClassified(id: string): UseQueryResult<Classified> {
  return useQuery({
    ...getClassifiedOptions({ path: { id } }),
    placeholderData: () => findListedItem<Classified>(listClassifiedsQueryKey(), id),
  });
}

/** Never gives a list's copy, since a form would erase the fields that it lacks. */
export function useCompleteClassified(id: string): UseQueryResult<Classified> {
  return useQuery(getClassifiedOptions({ path: { id } }));
}

export function cacheClassified(ad: Classified): void {
  queryClient.setQueryData(getClassifiedQueryKey({ path: { id: ad.id } }), ad);
}
