import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListingFilters, listListings } from '@/api/generated';
import { listListingsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { ChipRow } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { PageTitle } from '@/components/PageTitle';
import { LocationBanner } from '@/features/location/LocationBanner';
import { useOrigin } from '@/features/location/useOrigin';
import { MapAreaChip, ShowMapChip } from '@/features/map/chips';
import { requireMember } from '@/session/requireAccount';

import { FilterChips } from './FilterChips';
import { countActiveFilters, setFilters, updateFilters, useFilterStore } from './filterStore';
import { ListingCard } from './ListingCard';
import { ResultSummary } from './ResultSummary';

export interface ResultsProps {
  filters: ListingFilters;
}

export function ListingList({ filters }: ResultsProps): ReactNode {
  const { t } = useTranslation(['listing', 'common']);
  const sort = useFilterStore((state) => state.sort);
  const isFiltered = useFilterStore((state) => countActiveFilters(state.filters) > 0);
  const { origin, isLoading, fallback } = useOrigin({
    enabled: sort === 'distance',
    mayPrompt: true,
  });
  const parameters = {
    ...filters,
    ...origin,
    sort: sort === 'distance' && !origin ? 'newest' : sort,
  };
  const query = usePagedQuery({
    queryKey: listListingsQueryKey({ query: parameters }),
    fetchPage: (cursor, signal) => listListings({ query: { ...parameters, cursor }, signal }),
    enabled: !isLoading,
  });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ListingCard listing={item} />}
      skeletonShape="photoTop"
      header={
        <>
          <PageTitle title={t('common:tabs.listings')}>
            <ShowMapChip onPress={() => useFilterStore.setState({ view: 'map' })} />
          </PageTitle>
          <ChipRow>
            {filters.bounds ? (
              <MapAreaChip onClear={() => updateFilters({ bounds: undefined })} />
            ) : null}
            <FilterChips />
          </ChipRow>
          <ResultSummary filters={filters} />
          <LocationBanner fallback={fallback} />
        </>
      }
      emptyState={{
        icon: 'key-outline',
        tone: 'listing',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      onClearFilters={isFiltered ? () => setFilters({}) : undefined}
      createAction={{
        label: t('create'),
        onPress: () => requireMember('post', () => router.push('/listings/new')),
      }}
    />
  );
}
