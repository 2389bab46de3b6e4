import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import type { Language } from '@/api/generated';
import { i18n } from '@/i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export const dateLocales = { en: enGB, es };

/** Formats as "4 Jan 2027". */
export function formatDate(date: string | number | Date, language: Language): string {
  return format(date, 'd MMM yyyy', { locale: dateLocales[language] });
}

/** Formats as "Jan 2027". */
export function formatMonth(date: Date, language: Language): string {
  return format(date, 'MMM yyyy', { locale: dateLocales[language] });
}

/** Formats as "2 h ago", or as a date after a week. */
export function formatAge(date: string | number | Date, language: Language): string {
  const t = i18n.getFixedT(language);
  const minutes = differenceInMinutes(Date.now(), date);
  if (minutes < 1) return t('time.now');
  if (minutes < MINUTES_PER_HOUR) return t('time.minutesAgo', { value: minutes });
  if (minutes < MINUTES_PER_DAY)
    return t('time.hoursAgo', { value: Math.floor(minutes / MINUTES_PER_HOUR) });
  if (minutes < MINUTES_PER_WEEK)
    return t('time.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  return formatDate(date, language);
}
