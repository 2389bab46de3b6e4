import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Guide, type GuideInputStatus, listGuides } from '@/api/generated';
import { getGuideOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsModerator } from '@/session/store';

import { localizeGuide } from './localization';

const PAGE_SIZE = 100;
/** Guides change rarely, and an opened guide is always fetched again. */
const PUBLISHED_STALE_TIME_MS = 60 * 60_000;

async function fetchAllGuides(status: GuideInputStatus, signal: AbortSignal): Promise<Guide[]> {
  const guides: Guide[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listGuides({ query: { status, cursor, limit: PAGE_SIZE }, signal });
    guides.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return guides;
}

const publishedGuidesOptions = queryOptions({
  queryKey: [{ _id: 'publishedGuides' }],
  queryFn: ({ signal }) => fetchAllGuides('published', signal),
  staleTime: PUBLISHED_STALE_TIME_MS,
  meta: { persistence: 'pinned', isModeratorContent: true },
});

const draftGuidesOptions = queryOptions({
  queryKey: [{ _id: 'draftGuides' }],
  queryFn: ({ signal }) => fetchAllGuides('draft', signal),
});

/** Downloads every published guide at launch, whichever screen opens, so that all read offline. */
export function useGuidePrefetch(): void {
  useQuery({ ...publishedGuidesOptions, refetchOnMount: 'always', notifyOnChangeProps: [] });
}

function useLocalizer(): (guides: Guide[]) => Guide[] {
  const language = useLanguage();
  return (guides) => guides.map((guide) => localizeGuide(guide, language));
}

/** Every published guide, in the reader's language. */
export function useGuides(options?: { refetchOnMount: 'always' }): UseQueryResult<Guide[]> {
  return useQuery({ ...publishedGuidesOptions, ...options, select: useLocalizer() });
}

/** Empty for anyone but a moderator. */
export function useDraftGuides(): Guide[] {
  const isModerator = useIsModerator();
  const { data } = useQuery({
    ...draftGuidesOptions,
    enabled: isModerator,
    select: useLocalizer(),
  });
  return (isModerator && data) || [];
}

/** Starts from the listed copy. Unlike placeholder data, initial data stays when the request fails. */
export function useGuide(id: string): UseQueryResult<Guide> {
  return useQuery({
    ...getGuideOptions({ path: { id } }),
    initialData: () =>
      [publishedGuidesOptions, draftGuidesOptions]
        .flatMap(({ queryKey }) => queryClient.getQueryData(queryKey) ?? [])
        .find((guide) => guide.id === id),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(publishedGuidesOptions.queryKey)?.dataUpdatedAt,
    refetchOnMount: 'always',
    // The list is the one stored copy; a second could be older than it.
    gcTime: 0,
    meta: { persistence: 'none' },
  });
}
