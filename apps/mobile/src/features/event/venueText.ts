import type { Event, Language } from '@/api/generated';
import { formatDistance } from '@/features/location/distance';

/** Formats as "Playa Pocitos · 1.2 km", or without the distance if the request had no origin. */
export function formatVenue(
  { venue, distanceKm }: Pick<Event, 'venue' | 'distanceKm'>,
  language: Language,
): string {
  return distanceKm === undefined ? venue : `${venue} · ${formatDistance(distanceKm, language)}`;
}
