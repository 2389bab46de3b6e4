import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { queryClient } from './queryClient';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  /** The operation's generated key, such as `listQuestionsQueryKey({ query })`. */
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<{ data: Page<Item> }>;
  enabled?: boolean;
}

/** An item whose sort key changed between two requests can arrive on two pages. */
function flattenPages<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** The cache key of a paged list. It differs from the key of a single page of the same operation. */
export function buildPagedQueryKey(queryKey: QueryKey): QueryKey {
  return [...queryKey, 'paged'];
}

/** Loads a cursor-paged list. A stale list behind another screen refetches when it is next shown. */
export function usePagedQuery<Item extends { id: string }>({
  queryKey,
  fetchPage,
  enabled,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: buildPagedQueryKey(queryKey),
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam ?? undefined, signal)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled: isFocused && enabled !== false,
  });
}

/** Finds an item in the cached lists of one operation, so that its detail screen opens with data. */
export function findListedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: buildPagedQueryKey(queryKey) })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((item) => item.id === id);
}
