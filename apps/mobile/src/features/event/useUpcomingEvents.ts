import { hasEnded, type Schedule } from './schedule';
import { useCurrentMinute } from './useCurrentMinute';

/** Drops the events that have ended since `events` was fetched. */
export function useUpcomingEvents<Item extends Schedule>(events: Item[] | undefined): Item[] {
  const now = useCurrentMinute();
  return events?.filter((event) => !hasEnded(event, now)) ?? [];
}
