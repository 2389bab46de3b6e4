import { useCurrentMinute } from '@/format/useCurrentMinute';

import { hasEnded, type Schedule } from './schedule';

/** Drops the events that have ended since `events` was fetched. */
export function useUpcomingEvents<Item extends Schedule>(events: Item[] | undefined): Item[] {
  const now = useCurrentMinute();
  return events?.filter((event) => !hasEnded(event, now)) ?? [];
}
