import type { Language } from '@/api/generated';

const numberLocales: Record<Language, string> = { en: 'en-US', es: 'es-UY' };

/** `toLocaleString` would build a formatter for each number of each row. */
const formatters = new Map<string, Intl.NumberFormat>();

/** Formats as "1,200.5" in English and "1.200,5" in Spanish. */
export function formatNumber(
  value: number,
  language: Language,
  options?: Intl.NumberFormatOptions,
): string {
  const key = JSON.stringify([language, options]);
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(numberLocales[language], options);
  formatters.set(key, formatter);
  return formatter.format(value);
}
