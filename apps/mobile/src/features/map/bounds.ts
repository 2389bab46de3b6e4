import type { City } from '@/api/generated';
import type { Coordinates, MapBounds } from '@/services/map';

/** In degrees of latitude. */
export const BLOCK_SPAN = 0.004;
export const NEIGHBORHOOD_SPAN = 0.02;

export const cityBounds: Record<City, MapBounds> = {
  montevideo: { south: -34.935, west: -56.215, north: -34.865, east: -56.115 },
  punta_del_este: { south: -34.975, west: -54.985, north: -34.89, east: -54.88 },
  other: { south: -35.1, west: -58.5, north: -30, east: -53.1 },
};

export function buildBoundsAround({ lat, lng }: Coordinates, span: number): MapBounds {
  return {
    south: lat - span / 2,
    west: lng - span / 2,
    north: lat + span / 2,
    east: lng + span / 2,
  };
}

export function getSpan({ south, west, north, east }: MapBounds): number {
  return Math.max(north - south, east - west);
}

function formatDegrees(degrees: number, limit: number): string {
  return Math.max(-limit, Math.min(limit, degrees)).toFixed(5);
}

/** Formats the API's `bounds` parameter. A zoomed-out map can report edges beyond the globe's. */
export function formatBounds({ south, west, north, east }: MapBounds): string {
  return [
    formatDegrees(south, 90),
    formatDegrees(west, 180),
    formatDegrees(north, 90),
    formatDegrees(east, 180),
  ].join(',');
}

export function parseBounds(text: string): MapBounds {
  const [south, west, north, east] = text.split(',').map(Number) as [
    number,
    number,
    number,
    number,
  ];
  return { south, west, north, east };
}

export function getCenter({ south, west, north, east }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
