import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listProviders } from '@/api/generated';
import { listProvidersQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { ChipRow } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { PageTitle } from '@/components/PageTitle';
import { SearchField } from '@/components/SearchField';
import { LocationBanner } from '@/features/location/LocationBanner';
import { useOrigin } from '@/features/location/useOrigin';
import { MapAreaChip, ShowMapChip } from '@/features/map/chips';
import { usePreferences } from '@/session/preferences';
import { requireMember } from '@/session/requireAccount';

import {
  buildFilterParams,
  clearProviderFilters,
  setProviderFilters,
  useProviderFilters,
} from './filters';
import { ProviderCard } from './ProviderCard';
import { ProviderFilterChips } from './ProviderFilterChips';
import { ProviderListControls } from './ProviderListControls';

export function ProviderList({ onShowMap }: { onShowMap(): void }): ReactNode {
  const { t } = useTranslation('provider');
  const selectedCity = usePreferences((state) => state.city);
  const filters = useProviderFilters();
  const { isCountryWide, bounds, sort } = filters;
  const { origin, isLoading, fallback } = useOrigin({
    enabled: sort === 'distance',
    mayPrompt: true,
  });
  const filterParams = { ...buildFilterParams(filters), bounds };
  const city = isCountryWide || bounds ? undefined : selectedCity;
  const params = {
    ...filterParams,
    ...origin,
    city,
    sort: sort === 'distance' && !origin ? undefined : sort,
  };
  const query = usePagedQuery({
    queryKey: listProvidersQueryKey({ query: params }),
    fetchPage: (cursor, signal) => listProviders({ query: { ...params, cursor }, signal }),
    enabled: !isLoading,
  });

  return (
    <PagedList
      query={query}
      header={
        <>
          <PageTitle title={t('title')}>
            <ShowMapChip onPress={onShowMap} />
          </PageTitle>
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={filters.searchText}
            onSearch={(searchText) => setProviderFilters({ searchText })}
          />
          <ChipRow>
            {bounds ? (
              <MapAreaChip onClear={() => setProviderFilters({ bounds: undefined })} />
            ) : null}
            <ProviderFilterChips />
          </ChipRow>
          <LocationBanner fallback={fallback} />
          <ProviderListControls />
        </>
      }
      renderItem={({ item }) => <ProviderCard provider={item} />}
      emptyState={{
        icon: 'briefcase-outline',
        tone: 'provider',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      onClearFilters={Object.values(filterParams).some(Boolean) ? clearProviderFilters : undefined}
      createAction={{
        label: t('add'),
        onPress: () => requireMember('post', () => router.push('/providers/new')),
      }}
    />
  );
}
