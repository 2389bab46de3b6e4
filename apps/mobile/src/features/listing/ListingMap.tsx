import type { ReactNode } from 'react';

import { getListingMarkers } from '@/api/generated';
import { getListingMarkersQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { MapScreen } from '@/features/map/MapScreen';
import { PinPreview } from '@/features/map/PinPreview';
import { formatPrice } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

import { FilterChips } from './FilterChips';
import { updateFilters, useFilterStore } from './filterStore';
import { ListingCard } from './ListingCard';
import type { ResultsProps } from './ListingList';
import { useListing } from './queries';

function ListingPreview({ id }: { id: string }): ReactNode {
  return (
    <PinPreview query={useListing(id)}>
      {(listing) => <ListingCard listing={listing} isCompact />}
    </PinPreview>
  );
}

export function ListingMap({ filters }: ResultsProps): ReactNode {
  const language = useLanguage();
  // The city only decides where the map opens, so panning past its edge still shows homes.
  const query = { ...filters, city: undefined, bounds: undefined };
  return (
    <MapScreen
      tone="listing"
      pinIcon="key-outline"
      filters={<FilterChips />}
      area={filters.bounds}
      queryKey={getListingMarkersQueryKey({ query })}
      fetchMarkers={(bounds, signal) => getListingMarkers({ query: { ...query, bounds }, signal })}
      formatPinText={({ price, currency }) =>
        price && currency ? formatPrice(price, currency, language) : ''
      }
      renderPreview={(id) => <ListingPreview key={id} id={id} />}
      onSearchArea={(bounds) => updateFilters({ bounds })}
      onShowList={() => useFilterStore.setState({ view: 'list' })}
    />
  );
}
