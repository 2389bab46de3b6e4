import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { GeocodeAddressData, GeocodeResult } from '@/api/generated';
import { geocodeAddressOptions } from '@/api/generated/@tanstack/react-query.gen';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;
/** The contract's limit for `q`. */
const MAX_QUERY_LENGTH = 300;

type GeocodeStatus = 'idle' | 'loading' | 'error' | 'success';

interface GeocodeOptions extends Omit<GeocodeAddressData['query'], 'q'> {
  enabled?: boolean;
}

export interface GeocodeState {
  /** While loading, these are the results for the previous text. */
  results: GeocodeResult[];
  status: GeocodeStatus;
}

/** Geocodes `text` when typing pauses. */
export function useGeocodeResults(
  text: string,
  { enabled = true, ...filters }: GeocodeOptions,
): GeocodeState {
  const currentText = Array.from(text.trim()).slice(0, MAX_QUERY_LENGTH).join('');
  const [q] = useDebounce(currentText, DEBOUNCE_MS);
  const isActive = enabled && currentText.length >= MIN_QUERY_LENGTH;
  const isTyping = q !== currentText;
  const query = useQuery({
    ...geocodeAddressOptions({ query: { q, ...filters } }),
    enabled: isActive && !isTyping,
    placeholderData: keepPreviousData,
    // The text is often someone's home address.
    meta: { persistence: 'none' },
    gcTime: 0,
  });

  if (!isActive) {
    return { results: [], status: 'idle' };
  }
  const results = query.data?.items ?? [];
  if (isTyping || query.isPending || query.isPlaceholderData) {
    return { results, status: 'loading' };
  }
  return { results, status: query.data ? 'success' : 'error' };
}
