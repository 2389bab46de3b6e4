import { type ReactNode, useState } from 'react';

import { EventList } from './EventList';
import { EventMap } from './EventMap';

export function EventsScreen(): ReactNode {
  const [isMapShown, setIsMapShown] = useState(false);
  return isMapShown ? (
    <EventMap onShowList={() => setIsMapShown(false)} />
  ) : (
    <EventList onShowMap={() => setIsMapShown(true)} />
  );
}
