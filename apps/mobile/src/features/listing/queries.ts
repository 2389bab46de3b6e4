import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Listing, ListingCount, ListingFilters } from '@/api/generated';
import {
  countListingsOptions,
  getListingOptions,
  listListingsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { findListedItem } from '@/api/usePagedQuery';

/** Starts with the list's copy, which has no description and no contact details. */
export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    ...getListingOptions({ path: { id } }),
    placeholderData: () => findListedItem<Listing>(listListingsQueryKey(), id),
  });
}

export function useListingCount(filters: ListingFilters): ListingCount | undefined {
  return useQuery({
    ...countListingsOptions({ query: filters }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  }).data;
}
