import type { ReactNode } from 'react';

import { getEventMap } from '@/api/generated';
import { getEventMapQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { LocationBanner } from '@/features/location/LocationBanner';
import { MapScreen } from '@/features/map/MapScreen';
import { PinPreview } from '@/features/map/PinPreview';

import { EventCard } from './EventCard';
import { EventFilterChips } from './EventFilterChips';
import { setEventFilters, useEventFilters, useEventSearch } from './filters';
import { useEvent } from './useEvent';

function EventPreview({ id }: { id: string }): ReactNode {
  const query = useEvent(id);
  return <PinPreview query={query}>{(event) => <EventCard event={event} />}</PinPreview>;
}

export function EventMap({ onShowList }: { onShowList(): void }): ReactNode {
  const area = useEventFilters().bounds;
  const { params, locationFallback } = useEventSearch();
  return (
    <MapScreen
      tone="event"
      pinIcon="calendar"
      filters={<EventFilterChips />}
      banner={<LocationBanner fallback={locationFallback} />}
      area={area}
      onSearchArea={(bounds) => setEventFilters({ bounds })}
      onShowList={onShowList}
      queryKey={getEventMapQueryKey({ query: params })}
      fetchMarkers={(bounds, signal) => getEventMap({ query: { ...params, bounds }, signal })}
      renderPreview={(id) => <EventPreview id={id} />}
    />
  );
}
