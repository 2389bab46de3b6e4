import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { formatPriceRange } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

import { showFilterSheet } from './ClassifiedFilterSheet';
import { toggleFreeFilter, updateFilters, useClassifiedFilters } from './filterStore';
import { useCategoryOptions } from './options';

export function ClassifiedFilterChips(): ReactNode {
  const { t } = useTranslation(['classified', 'common']);
  const language = useLanguage();
  const categoryOptions = useCategoryOptions();
  const { category, isFree, condition, priceRange, isCountryWide } = useClassifiedFilters();
  const sheetSummary = [
    priceRange && formatPriceRange(priceRange, language),
    condition && t(`conditions.${condition}`),
    isCountryWide && t('filters.wholeCountry'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ChipRow>
      <Chip
        icon="tune-variant"
        label={sheetSummary || t('filters.title')}
        isSelected={Boolean(sheetSummary)}
        onPress={showFilterSheet}
      />
      <Chip
        label={t('common:filters.all')}
        isSelected={!category && !isFree}
        onPress={() => updateFilters({ category: undefined, isFree: false })}
      />
      <Chip
        label={t('common:price.free')}
        isSelected={Boolean(isFree)}
        onPress={toggleFreeFilter}
      />
      {categoryOptions.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === category}
          onPress={() => updateFilters({ category: value === category ? undefined : value })}
        />
      ))}
    </ChipRow>
  );
}
