import type { InfiniteData } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import { addAttendance, type Event, type EventPage, removeAttendance } from '@/api/generated';
import { getEventQueryKey, listEventsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { type ApiMutation, useApiMutation } from '@/api/useApiMutation';
import { buildPagedQueryKey } from '@/api/usePagedQuery';

function setCachedAttendance(shownEvent: Event, isGoing: boolean): void {
  const { id } = shownEvent;
  function applyAttendance(event: Event): Event {
    return event.id === id && event.isGoing !== isGoing
      ? { ...event, isGoing, goingCount: event.goingCount + (isGoing ? 1 : -1) }
      : event;
  }
  queryClient.setQueryData<Event>(getEventQueryKey({ path: { id } }), (event) =>
    applyAttendance(event ?? shownEvent),
  );
  queryClient.setQueriesData<InfiniteData<EventPage>>(
    { queryKey: buildPagedQueryKey(listEventsQueryKey()) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(applyAttendance) })),
      },
  );
}

/** Sets whether the viewer is going to an event. The change shows before the server answers. */
export function useAttendance(event: Event): ApiMutation<boolean> {
  const { id } = event;
  const queryKey = getEventQueryKey({ path: { id } });
  return useApiMutation({
    updatesCache: true,
    mutationKey: queryKey,
    // Quick taps reach the server in order.
    scope: { id },
    mutationFn: (isGoing: boolean) =>
      isGoing ? addAttendance({ path: { id } }) : removeAttendance({ path: { id } }),
    onMutate: async (isGoing) => {
      void selectionAsync();
      await queryClient.cancelQueries({ queryKey });
      setCachedAttendance(event, isGoing);
    },
    onError: (_, isGoing) => setCachedAttendance(event, !isGoing),
    onSettled: () => {
      // A refetch would undo a later tap that is still queued.
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: listEventsQueryKey() });
    },
  });
}
