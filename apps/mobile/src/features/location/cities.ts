import type { City } from '@/api/generated';
import type { Coordinates } from '@/services/map';

/** "Other places" has no center. */
export const cityCenters: Partial<Record<City, Coordinates>> = {
  montevideo: { lat: -34.906, lng: -56.191 },
  punta_del_este: { lat: -34.96, lng: -54.943 },
};
