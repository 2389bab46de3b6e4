import type { Language } from '@/api/generated';

const numberLocales: Record<Language, string> = { en: 'en-US', es: 'es-UY' };

/** Formats as "1,200.5" in English and "1.200,5" in Spanish. */
export function formatNumber(
  value: number,
  language: Language,
  options?: Intl.NumberFormatOptions,
): string {
  return value.toLocaleString(numberLocales[language], options);
}
