import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export const URUGUAY_TIME_ZONE = 'America/Montevideo';
/** Uruguay has no daylight saving time, and Hermes needs Intl polyfills to resolve a zone name. */
const UTC_OFFSET_MINUTES = -180;

type Instant = string | number | Date;

/** What a calendar and a clock in Uruguay show. */
interface UruguayTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

export function convertToUruguayTime(instant: Instant): UruguayTime {
  const shiftedTime = new Date(instant).getTime() + UTC_OFFSET_MINUTES * millisecondsInMinute;
  const isoText = new Date(shiftedTime).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function convertToInstant({ date, time }: UruguayTime): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - UTC_OFFSET_MINUTES * millisecondsInMinute);
}

/** Adds `dayCount` days to a `YYYY-MM-DD` date. */
export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Whether the phone's clock differs from Uruguay's at `instant`. */
export function isPhoneInOtherZone(instant: Instant): boolean {
  return -new Date(instant).getTimezoneOffset() !== UTC_OFFSET_MINUTES;
}
