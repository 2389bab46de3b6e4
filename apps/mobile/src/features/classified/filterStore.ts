import { create } from 'zustand';

import type {
  City,
  ClassifiedCategory,
  ClassifiedCondition,
  ListClassifiedsData,
} from '@/api/generated';
import type { PriceRange } from '@/format/price';
import { subscribeToCityChange } from '@/session/preferences';

/** The filters that the sheet edits. */
interface SheetFilters {
  condition?: ClassifiedCondition;
  /** Has at least one bound. */
  priceRange?: PriceRange;
  /** Ignores the city selected in the header. */
  isCountryWide?: boolean;
}

/** `isFree` and `priceRange` are never both set. */
interface ClassifiedFilters extends SheetFilters {
  searchText?: string;
  category?: ClassifiedCategory;
  isFree?: boolean;
}

export const useClassifiedFilters = create<ClassifiedFilters>(() => ({}));

subscribeToCityChange(() => updateFilters({ isCountryWide: false }));

export function updateFilters(changes: ClassifiedFilters): void {
  useClassifiedFilters.setState(changes);
}

export function clearFilters(): void {
  useClassifiedFilters.setState({}, true);
}

export function toggleFreeFilter(): void {
  useClassifiedFilters.setState(({ isFree }) => ({ isFree: !isFree, priceRange: undefined }));
}

export function applySheetFilters({ condition, priceRange, isCountryWide }: SheetFilters): void {
  useClassifiedFilters.setState(({ isFree }) => ({
    condition,
    priceRange,
    isCountryWide,
    isFree: isFree && !priceRange,
  }));
}

export function hasNarrowingFilter({ isCountryWide, ...filters }: ClassifiedFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function buildListQuery(
  filters: ClassifiedFilters,
  city: City,
): ListClassifiedsData['query'] {
  return {
    q: filters.searchText?.trim() || undefined,
    city: filters.isCountryWide ? undefined : city,
    category: filters.category,
    condition: filters.condition,
    free: filters.isFree || undefined,
    ...filters.priceRange,
  };
}
