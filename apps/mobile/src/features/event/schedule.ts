import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Event, FieldError } from '@/api/generated';
import { convertToInstant, convertToUruguayTime, shiftDate } from '@/format/uruguayTime';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_DURATION_MS = 2 * millisecondsInHour;
const WEEKEND_START_TIME = '18:00';

/** Two ISO 8601 instants. */
export type Schedule = Pick<Event, 'startAt' | 'endAt'>;

function getDurationMs({ startAt, endAt }: Schedule): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

function buildSchedule(start: Date, durationMs: number): Schedule {
  return {
    startAt: start.toISOString(),
    endAt: new Date(start.getTime() + durationMs).toISOString(),
  };
}

/** Tomorrow evening, for two hours. */
export function buildDefaultSchedule(now: number): Schedule {
  const date = shiftDate(convertToUruguayTime(now).date, 1);
  return buildSchedule(convertToInstant({ date, time: DEFAULT_START_TIME }), DEFAULT_DURATION_MS);
}

/** Moves the start and keeps the duration. */
export function moveStart(schedule: Schedule, start: Date): Schedule {
  const durationMs = getDurationMs(schedule);
  return buildSchedule(start, durationMs > 0 ? durationMs : DEFAULT_DURATION_MS);
}

/**
 * Sets the end's time of day. An event of under 24 hours ends at the next such time after its
 * start, so "22:00 to 02:00" needs no change of date.
 */
export function moveEndTime(schedule: Schedule, end: Date): Schedule {
  const moved = { startAt: schedule.startAt, endAt: end.toISOString() };
  if (isMultiDay(schedule)) {
    return moved;
  }
  const remainderMs = getDurationMs(moved) % millisecondsInDay;
  const durationMs = remainderMs < 0 ? remainderMs + millisecondsInDay : remainderMs;
  return buildSchedule(new Date(schedule.startAt), durationMs);
}

export function isMultiDay(schedule: Schedule): boolean {
  return getDurationMs(schedule) >= millisecondsInDay;
}

export function hasStarted({ startAt }: Schedule, now: number): boolean {
  return Date.parse(startAt) <= now;
}

export function hasEnded({ endAt }: Schedule, now: number): boolean {
  return Date.parse(endAt) <= now;
}

/** The server accepts a past event, but in a form it is an input error: no list would show it. */
export function findPastScheduleErrors(schedule: Schedule, now: number): FieldError[] {
  return hasEnded(schedule, now) ? [{ field: 'endAt', code: 'event_in_past' }] : [];
}

/** The list filter for the current or next weekend in Uruguay: Friday evening to Sunday midnight. */
export function buildWeekendQuery(now: number): { endsAfter: string; startsBefore: string } {
  const today = convertToUruguayTime(now).date;
  const sunday = shiftDate(today, (7 - new Date(today).getUTCDay()) % 7);
  const start = convertToInstant({ date: shiftDate(sunday, -2), time: WEEKEND_START_TIME });
  const end = convertToInstant({ date: shiftDate(sunday, 1), time: '00:00' });
  return { endsAfter: start.toISOString(), startsBefore: end.toISOString() };
}
