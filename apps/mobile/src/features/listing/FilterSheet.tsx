import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { closeSheet, showCustomSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferences } from '@/session/preferences';

import { FilterFields, type PendingFilters } from './FilterFields';
import { buildApiFilters, setFilters, useFilterStore } from './filterStore';
import { buildCountValues } from './listingText';
import { useListingCount } from './queries';

const COUNT_DEBOUNCE_MS = 250;

/** Edits a copy of the filters. The list and the map change only when the copy is applied. */
function FilterSheet(): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const headerCity = usePreferences((state) => state.city);
  const appliedFilters = useFilterStore((state) => state.filters);
  const [pendingFilters, setPendingFilters] = useState<PendingFilters>({
    ...appliedFilters,
    city: headerCity,
  });
  const [resetCount, setResetCount] = useState(0);
  const [debouncedFilters] = useDebounce(pendingFilters, COUNT_DEBOUNCE_MS);
  const counts = useListingCount(buildApiFilters(debouncedFilters, debouncedFilters.city));

  function clearFilters(): void {
    setPendingFilters({ city: headerCity });
    setResetCount(resetCount + 1);
  }

  function applyFilters(): void {
    const { city, ...filters } = pendingFilters;
    usePreferences.setState({ city });
    setFilters(filters);
    closeSheet();
  }

  return (
    <Sheet
      title={t('filters.title')}
      onClose={closeSheet}
      footer={
        <Row gap={8} flexWrap="wrap">
          <Button variant="secondary" label={t('filters.clear')} onPress={clearFilters} />
          <Button
            flexGrow={1}
            label={
              counts
                ? t('filters.show', buildCountValues(counts.count, counts.isCapped, language))
                : t('filters.apply')
            }
            onPress={applyFilters}
          />
        </Row>
      }
    >
      <FilterFields
        key={resetCount}
        filters={pendingFilters}
        onChange={(changes) => setPendingFilters((current) => ({ ...current, ...changes }))}
      />
    </Sheet>
  );
}

export function showFilterSheet(): void {
  showCustomSheet(<FilterSheet />);
}
