import type { ReactNode } from 'react';

import { searchPosts, type SearchType } from '@/api/generated';
import { searchPostsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { postTypes } from '@/features/post/postTypes';

import { useNoResultsState } from './askCommunity';
import { SearchHitRow } from './SearchHitRow';
import type { SearchParameters } from './useSearch';

interface SectionResultsProps {
  parameters: SearchParameters;
  type: SearchType;
  onOpenHit(): void;
  onClearFilters(): void;
}

/** Every hit of one section. */
export function SectionResults({
  parameters,
  type,
  onOpenHit,
  onClearFilters,
}: SectionResultsProps): ReactNode {
  const sectionParameters = { ...parameters, type: [type] };
  const query = usePagedQuery({
    queryKey: searchPostsQueryKey({ query: sectionParameters }),
    fetchPage: (cursor, signal) => searchPosts({ query: { ...sectionParameters, cursor }, signal }),
  });
  const noResultsState = useNoResultsState(parameters.q);
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <Card>
          <SearchHitRow hit={item} onOpen={onOpenHit} />
        </Card>
      )}
      emptyState={{ ...noResultsState, tone: postTypes[type].tone }}
      // Without a matching question the next step is to ask one. Other sections offer a wider search.
      onClearFilters={type === 'question' ? undefined : onClearFilters}
    />
  );
}
