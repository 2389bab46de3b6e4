import type { Coordinates } from '@/services/map';

/** Rounds to about 100 m. The viewer's position never leaves the phone more exactly than this. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
