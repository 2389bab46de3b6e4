import { create } from 'zustand';

import type { ListEventsData } from '@/api/generated';
import { type OriginFallback, useOrigin } from '@/features/location/useOrigin';
import { useCurrentMinute } from '@/format/useCurrentMinute';
import { subscribeToCityChange } from '@/session/preferences';
import { useCurrentUser } from '@/session/store';

import { buildWeekendQuery } from './schedule';

export const NEARBY_RADIUS_KM = 25;

export interface EventFilters {
  isNearMe: boolean;
  isWeekend: boolean;
  isGoing: boolean;
  bounds: string | undefined;
}

const noFilters: EventFilters = {
  isNearMe: false,
  isWeekend: false,
  isGoing: false,
  bounds: undefined,
};

const useFilterStore = create(() => noFilters);

export function setEventFilters(changes: Partial<EventFilters>): void {
  useFilterStore.setState(changes);
}

export function clearEventFilters(): void {
  setEventFilters(noFilters);
}

// Both would override the city that the user has just chosen.
subscribeToCityChange(() => setEventFilters({ isNearMe: false, bounds: undefined }));

export function useEventFilters(): EventFilters {
  const filters = useFilterStore();
  return useCurrentUser() ? filters : { ...filters, isGoing: false };
}

interface EventSearch {
  /** The parameters that the list and the map share. */
  params: NonNullable<ListEventsData['query']>;
  isLocating: boolean;
  locationFallback: OriginFallback | undefined;
}

export function useEventSearch(): EventSearch {
  const { isNearMe, isWeekend, isGoing } = useEventFilters();
  const { origin, isLoading, fallback } = useOrigin({ enabled: isNearMe, mayPrompt: true });
  const now = useCurrentMinute();
  return {
    params: {
      ...(origin && { ...origin, radiusKm: NEARBY_RADIUS_KM }),
      ...(isWeekend && buildWeekendQuery(now)),
      ...(isGoing && { going: true }),
    },
    isLocating: isLoading,
    locationFallback: fallback,
  };
}
