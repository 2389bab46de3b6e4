import { type ReactNode, useState } from 'react';

import { usePreferences } from '@/session/preferences';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { buildApiFilters, useFilterStore } from './filterStore';
import { ListingList } from './ListingList';
import { ListingMap } from './ListingMap';

export function ListingsScreen(): ReactNode {
  const view = useFilterStore((state) => state.view);
  const filters = useFilterStore((state) => state.filters);
  const city = usePreferences((state) => state.city);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Results = view === 'map' ? ListingMap : ListingList;
  return (
    <>
      <Results
        filters={buildApiFilters(filters, city)}
        chips={<FilterChips onOpenSheet={() => setIsSheetOpen(true)} />}
      />
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
