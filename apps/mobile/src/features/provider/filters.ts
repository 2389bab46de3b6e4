import { create } from 'zustand';

import type {
  GetProviderMapData,
  ProviderCategory,
  ProviderSort,
  SpokenLanguage,
} from '@/api/generated';
import { subscribeToCityChange } from '@/session/preferences';

interface ProviderFilters {
  searchText: string;
  isTrustedOnly: boolean;
  category?: ProviderCategory;
  language?: SpokenLanguage;
  /** Ignores the city selected in the header. */
  isCountryWide: boolean;
  bounds?: string;
  /** Absent for the server's default: by rating, or by relevance during a search. */
  sort?: ProviderSort;
}

const noFilters: ProviderFilters = { searchText: '', isTrustedOnly: false, isCountryWide: false };

export const useProviderFilters = create(() => noFilters);

export function setProviderFilters(changes: Partial<ProviderFilters>): void {
  useProviderFilters.setState(changes);
}

export function clearProviderFilters(): void {
  useProviderFilters.setState(
    ({ sort, isCountryWide }) => ({ ...noFilters, sort, isCountryWide }),
    true,
  );
}

// Both would override the city that the user has just chosen.
subscribeToCityChange(() => setProviderFilters({ isCountryWide: false, bounds: undefined }));

/** The parameters that the list and the map share. An inactive filter is undefined. */
export function buildFilterParams(
  filters: ProviderFilters,
): NonNullable<GetProviderMapData['query']> {
  return {
    q: filters.searchText.trim() || undefined,
    trusted: filters.isTrustedOnly || undefined,
    category: filters.category,
    language: filters.language,
  };
}
