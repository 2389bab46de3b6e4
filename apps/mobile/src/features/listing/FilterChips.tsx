import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FilterChip } from '@/components/Chip';
import { formatPriceRange } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

import { showFilterSheet } from './FilterSheet';
import { countActiveFilters, updateFilters, useFilterStore } from './filterStore';
import {
  buildBedroomFilters,
  buildDealTypeFilters,
  getBedroomOption,
  useListingOptions,
} from './options';

/** The most used filters, above both the list and the map. */
export function FilterChips(): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const options = useListingOptions();
  const filters = useFilterStore((state) => state.filters);
  const { currency, minPrice, maxPrice } = filters;
  const activeCount = countActiveFilters(filters);
  return (
    <>
      <Chip
        icon="tune-variant"
        label={activeCount > 0 ? String(activeCount) : t('filters.title')}
        aria-label={t('filters.open', { count: activeCount })}
        onPress={showFilterSheet}
      />
      <FilterChip
        label={t('fields.dealType')}
        options={options.dealTypes}
        value={filters.dealType}
        onChange={(dealType) => updateFilters(buildDealTypeFilters(dealType))}
      />
      <Chip
        label={
          currency
            ? formatPriceRange({ currency, minPrice, maxPrice }, language)
            : t('fields.price')
        }
        trailingIcon="chevron-down"
        isSelected={Boolean(currency)}
        onPress={showFilterSheet}
      />
      <FilterChip
        label={t('fields.bedrooms')}
        options={options.bedroomCounts}
        value={getBedroomOption(filters)}
        onChange={(option) => updateFilters(buildBedroomFilters(option))}
      />
      {filters.dealType !== 'sale' && (
        <Chip
          label={t('noLocalGuarantor')}
          icon={filters.noLocalGuarantor ? 'check' : undefined}
          isSelected={Boolean(filters.noLocalGuarantor)}
          onPress={() =>
            updateFilters({ noLocalGuarantor: !filters.noLocalGuarantor || undefined })
          }
        />
      )}
    </>
  );
}
