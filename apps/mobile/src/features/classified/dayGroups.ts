import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const DAYS_PER_WEEK = 7;

export type DayGroup = 'today' | 'yesterday' | 'pastWeek' | 'earlier';

function getDayGroup(createdAt: string, now: number): DayGroup {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount < DAYS_PER_WEEK ? 'pastWeek' : 'earlier';
}

/** The group that starts at `index` of a list sorted newest first, if one does. */
export function findDayHeading(
  items: { createdAt: string }[],
  index: number,
): DayGroup | undefined {
  const now = Date.now();
  const [previousGroup, group] = [items[index - 1], items[index]].map(
    (item) => item && getDayGroup(item.createdAt, now),
  );
  return group === previousGroup ? undefined : group;
}
