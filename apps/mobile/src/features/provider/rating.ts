import type { Language } from '@/api/generated';
import { formatNumber } from '@/format/number';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** Formats as "5.0" in English and "5,0" in Spanish. The server has already rounded `average`. */
export function formatRating(average: number, language: Language): string {
  return formatNumber(average, language, { minimumFractionDigits: 1 });
}
