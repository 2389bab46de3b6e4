import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useServices } from '@/services';
import type { LocationFailure, Locator } from '@/services/locator';
import type { Coordinates } from '@/services/map';
import { usePreferences } from '@/session/preferences';
import { useCurrentUser } from '@/session/store';

import { cityCenters } from './cities';
import { roundCoordinates } from './rounding';
import { useTownStore } from './town';

/** Closing a permission dialog counts as a return to the foreground, which must not open another. */
const useHasPrompted = create(() => false);

export interface OriginFallback {
  reason: LocationFailure;
  /** Whose center is used instead. Absent until someone in "Other places" chooses a town. */
  placeName?: string;
  canChooseTown: boolean;
}

interface Origin {
  origin: Coordinates | undefined;
  isLoading: boolean;
  fallback: OriginFallback | undefined;
}

async function fetchRoundedPosition(
  locator: Locator,
  mayPrompt: boolean,
): Promise<Coordinates | LocationFailure> {
  const shouldPrompt = mayPrompt && !useHasPrompted.getState();
  if (shouldPrompt) useHasPrompted.setState(true);
  const position = await locator.locateDevice({ mayPrompt: shouldPrompt });
  return typeof position === 'string' ? position : roundCoordinates(position);
}

/** The point that distances are measured from: the phone's position, else the home city's center. */
export function useOrigin({
  enabled = true,
  mayPrompt,
}: {
  enabled?: boolean;
  mayPrompt: boolean;
}): Origin {
  const { t } = useTranslation();
  const { locator } = useServices();
  const selectedCity = usePreferences((state) => state.city);
  const homeCity = useCurrentUser()?.homeCity ?? selectedCity;
  const town = useTownStore((state) => state.town);
  const { data, isError } = useQuery({
    queryKey: [{ _id: 'devicePosition', mayPrompt }],
    queryFn: () => fetchRoundedPosition(locator, mayPrompt),
    enabled,
    // The user may be returning from Settings.
    refetchOnWindowFocus: 'always',
    meta: { persistence: 'none' },
  });
  const position = isError ? 'unavailable' : data;

  if (!enabled || position === undefined) {
    return { origin: undefined, isLoading: enabled, fallback: undefined };
  }
  if (typeof position !== 'string') {
    return { origin: position, isLoading: false, fallback: undefined };
  }
  const cityCenter = cityCenters[homeCity];
  return {
    origin: cityCenter ?? town?.center,
    isLoading: false,
    fallback: {
      reason: position,
      placeName: cityCenter ? t(`cities.${homeCity}`) : town?.name,
      canChooseTown: !cityCenter,
    },
  };
}
