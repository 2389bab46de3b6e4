import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import type { NewsItem } from '@/api/generated';
import { getNewsItemOptions, listNewsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { findListedItem } from '@/api/usePagedQuery';

/** The item that the route's `id` names. */
export function useNewsItem(): UseQueryResult<NewsItem> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useQuery({
    ...getNewsItemOptions({ path: { id } }),
    placeholderData: () => findListedItem<NewsItem>(listNewsQueryKey(), id),
  });
}
