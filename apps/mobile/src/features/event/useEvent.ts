import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Event } from '@/api/generated';
import { getEventOptions, listEventsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { findListedItem } from '@/api/usePagedQuery';

export function useEvent(id: string): UseQueryResult<Event> {
  return useQuery({
    ...getEventOptions({ path: { id } }),
    placeholderData: () => findListedItem<Event>(listEventsQueryKey(), id),
  });
}
