import type { ReactNode } from 'react';

import { usePreferences } from '@/session/preferences';

import { buildApiFilters, useFilterStore } from './filterStore';
import { ListingList } from './ListingList';
import { ListingMap } from './ListingMap';

export function ListingsScreen(): ReactNode {
  const view = useFilterStore((state) => state.view);
  const filters = useFilterStore((state) => state.filters);
  const city = usePreferences((state) => state.city);
  const Results = view === 'map' ? ListingMap : ListingList;
  return <Results filters={buildApiFilters(filters, city)} />;
}
