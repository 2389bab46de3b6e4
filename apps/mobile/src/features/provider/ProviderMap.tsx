import type { ReactNode } from 'react';

import { getProviderMap } from '@/api/generated';
import { getProviderMapQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { Chip } from '@/components/Chip';
import { MapScreen } from '@/features/map/MapScreen';
import { PinPreview } from '@/features/map/PinPreview';

import { buildFilterParams, setProviderFilters, useProviderFilters } from './filters';
import { categoryIcons } from './options';
import { ProviderCard } from './ProviderCard';
import { ProviderFilterChips } from './ProviderFilterChips';
import { useProvider } from './useProvider';

function ProviderPreview({ id }: { id: string }): ReactNode {
  const query = useProvider(id);
  return (
    <PinPreview query={query}>{(provider) => <ProviderCard provider={provider} />}</PinPreview>
  );
}

export function ProviderMap({ onShowList }: { onShowList(): void }): ReactNode {
  const filters = useProviderFilters();
  const params = buildFilterParams(filters);
  return (
    <MapScreen
      tone="provider"
      pinIcon={categoryIcons[filters.category ?? 'other']}
      filters={
        <>
          {params.q ? (
            <Chip
              isSelected
              icon="magnify"
              trailingIcon="close"
              label={params.q}
              onPress={() => setProviderFilters({ searchText: '' })}
            />
          ) : null}
          <ProviderFilterChips />
        </>
      }
      area={filters.bounds}
      onSearchArea={(bounds) => setProviderFilters({ bounds, isCountryWide: false })}
      onShowList={onShowList}
      queryKey={getProviderMapQueryKey({ query: params })}
      fetchMarkers={(bounds, signal) => getProviderMap({ query: { ...params, bounds }, signal })}
      renderPreview={(id) => <ProviderPreview id={id} />}
    />
  );
}
