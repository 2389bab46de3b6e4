import { useTranslation } from 'react-i18next';

import type { ListingFilters } from '@/api/generated';
import { formatPriceRange } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

/** Describes where an alert looks, and each of its other conditions. */
export function useFilterLabels(filters: ListingFilters): { area: string; conditions: string[] } {
  const { t } = useTranslation(['listing', 'alert', 'map', 'common']);
  const language = useLanguage();
  const { currency, minPrice, maxPrice, bedrooms, minBedrooms } = filters;
  const areaLabels = [
    filters.neighborhood,
    filters.city && t(`common:cities.${filters.city}`),
    filters.bounds && t('map:mapArea'),
  ];
  const conditions = [
    filters.dealType && t(`dealTypes.${filters.dealType}`),
    filters.kind && t(`kinds.${filters.kind}`),
    currency && formatPriceRange({ currency, minPrice, maxPrice }, language),
    bedrooms !== undefined && t('facts.bedrooms', { count: bedrooms }),
    minBedrooms !== undefined && t('filters.minBedrooms', { value: minBedrooms }),
    filters.leaseTerm && t(`leaseTermBadges.${filters.leaseTerm}`),
    filters.furnished && t('facts.furnished'),
    filters.petsAllowed && t('facts.pets'),
    filters.noLocalGuarantor && t('noLocalGuarantor'),
  ].filter((label) => typeof label === 'string');
  return {
    area: areaLabels.filter(Boolean).join(', ') || t('alert:anywhere'),
    conditions: conditions.length > 0 ? conditions : [t('alert:anyHome')],
  };
}
