import type { Language } from '@/api/generated';
import { formatNumber } from '@/format/number';

/** The origin is rounded to about 100 m, so a distance is no more precise than that. */
const STEP_METERS = 100;

/** Formats as "600 m", "1.2 km" or "24 km". */
export function formatDistance(kilometers: number, language: Language): string {
  const meters = Math.max(1, Math.round((kilometers * 1000) / STEP_METERS)) * STEP_METERS;
  if (meters < 1000) {
    return `${meters} m`;
  }
  return `${formatNumber(meters / 1000, language, { maximumFractionDigits: kilometers < 10 ? 1 : 0 })} km`;
}
