import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/api/generated';
import type { Arrival } from '@/features/checklist/useChecklist';
import { dateLocales } from '@/format/time';
import { i18n } from '@/i18n';

const earlyMonthKeys = ['firstMonth', 'secondMonth', 'thirdMonth'] as const;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'night' {
  if (hour < 5 || hour >= 20) return 'night';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Formats as "Buen día, Ana". */
export function formatGreeting(
  hour: number,
  displayName: string | null | undefined,
  language: Language,
): string {
  const greeting = i18n.getFixedT(language, 'home')(`greetings.${getDayPeriod(hour)}`);
  return displayName ? `${greeting}, ${displayName}` : greeting;
}

/** Formats as "Your second month in Uruguay". */
export function describeArrival(arrival: Arrival | undefined, language: Language): string {
  const t = i18n.getFixedT(language, 'home', 'arrival');
  if (!arrival) return t('unknown');
  const earlyMonthKey = earlyMonthKeys[arrival.monthsSinceArrival];
  if (earlyMonthKey) return t(earlyMonthKey);
  const date = parseISO(arrival.month);
  return t(arrival.monthsSinceArrival < 0 ? 'future' : 'past', {
    month: format(date, 'MMMM', { locale: dateLocales[language] }),
    year: date.getFullYear(),
  });
}
