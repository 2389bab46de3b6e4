import { create } from 'zustand';

import type { City, ListingFilters, ListingSort } from '@/api/generated';
import { subscribeToCityChange } from '@/session/preferences';

/** The city is the header's, unless `isCountryWide` is set. */
export type FilterValues = Omit<ListingFilters, 'city'> & { isCountryWide?: true };

interface FilterState {
  filters: FilterValues;
  sort: ListingSort;
  view: 'list' | 'map';
}

export const DEFAULT_CURRENCY = 'USD';

export const useFilterStore = create<FilterState>(() => ({
  filters: {},
  sort: 'newest',
  view: 'list',
}));

function isPriceSort(sort: ListingSort): boolean {
  return sort === 'price' || sort === 'price_desc';
}

/** Prices are compared within one currency, so removing the currency also ends a price sort. */
export function setFilters(filters: FilterValues): void {
  useFilterStore.setState(({ sort }) => ({
    filters,
    sort: isPriceSort(sort) && !filters.currency ? 'newest' : sort,
  }));
}

export function updateFilters(changes: FilterValues): void {
  setFilters({ ...useFilterStore.getState().filters, ...changes });
}

export function setSort(sort: ListingSort): void {
  useFilterStore.setState(({ filters }) => ({
    sort,
    filters: isPriceSort(sort)
      ? { ...filters, currency: filters.currency ?? DEFAULT_CURRENCY }
      : filters,
  }));
}

subscribeToCityChange(() =>
  updateFilters({ isCountryWide: undefined, neighborhood: undefined, bounds: undefined }),
);

/** A price range counts as one filter, through its currency. */
export function countActiveFilters(filters: FilterValues): number {
  return Object.values({ ...filters, minPrice: undefined, maxPrice: undefined }).filter(
    (value) => value !== undefined,
  ).length;
}

/** The filters as the API takes them. A map area replaces the city, since it can lie outside it. */
export function buildApiFilters(
  { isCountryWide, ...filters }: FilterValues,
  city: City,
): ListingFilters {
  return { ...filters, city: isCountryWide || filters.bounds ? undefined : city };
}
