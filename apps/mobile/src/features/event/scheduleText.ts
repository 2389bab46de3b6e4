import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/api/generated';
import { dateLocales } from '@/format/time';
import { convertToUruguayTime, isPhoneInOtherZone, shiftDate } from '@/format/uruguayTime';
import { i18n } from '@/i18n';

import { hasStarted, isMultiDay, type Schedule } from './schedule';

const SHORT_DATE_PATTERN = 'EEE d MMM';
const longDatePatterns: Record<Language, string> = { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" };

/** Formats the date that `instant` has in Uruguay with a date-fns `pattern`. */
export function formatEventDate(instant: string, pattern: string, language: Language): string {
  const date = parseISO(convertToUruguayTime(instant).date);
  const text = format(date, pattern, { locale: dateLocales[language] });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats as "Saturday 16 January", with the year if it is not the current one. */
export function formatLongDate(instant: string, now: number, language: Language): string {
  const currentYear = convertToUruguayTime(now).date.slice(0, 4);
  const isCurrentYear = convertToUruguayTime(instant).date.startsWith(currentYear);
  return formatEventDate(instant, isCurrentYear ? longDatePatterns[language] : 'PPPP', language);
}

function appendZoneLabel(text: string, instant: string, language: Language): string {
  return isPhoneInOtherZone(instant)
    ? i18n.getFixedT(language, 'event')('uruguayTime', { time: text })
    : text;
}

/** Formats as "17:00", or as "17:00 Uruguay time" on a phone in another zone. */
export function formatStartTime(
  { startAt }: Pick<Schedule, 'startAt'>,
  language: Language,
): string {
  return appendZoneLabel(convertToUruguayTime(startAt).time, startAt, language);
}

/** Formats as "Sat 16 Jan, 17:00". */
export function formatStart(startAt: string, language: Language): string {
  const date = formatEventDate(startAt, SHORT_DATE_PATTERN, language);
  return `${date}, ${formatStartTime({ startAt }, language)}`;
}

/** Formats as "17:00–19:00", or as "17:00 – Sun 17 Jan 19:00" for an event of a day or more. */
export function formatTimeRange(schedule: Schedule, language: Language): string {
  const { startAt, endAt } = schedule;
  const separator = isMultiDay(schedule)
    ? ` – ${formatEventDate(endAt, SHORT_DATE_PATTERN, language)} `
    : '–';
  const range = convertToUruguayTime(startAt).time + separator + convertToUruguayTime(endAt).time;
  return appendZoneLabel(range, startAt, language);
}

/** Formats as "Sat 16 Jan · 17:00–19:00". */
export function formatSchedule(schedule: Schedule, language: Language): string {
  const date = formatEventDate(schedule.startAt, SHORT_DATE_PATTERN, language);
  return `${date} · ${formatTimeRange(schedule, language)}`;
}

export function formatDayHeading(schedule: Schedule, now: number, language: Language): string {
  const t = i18n.getFixedT(language, 'event');
  const today = convertToUruguayTime(now).date;
  const startDate = convertToUruguayTime(schedule.startAt).date;
  if (hasStarted(schedule, now)) return t('days.now');
  if (startDate === today) return t('days.today');
  if (startDate === shiftDate(today, 1)) return t('days.tomorrow');
  return formatLongDate(schedule.startAt, now, language);
}
