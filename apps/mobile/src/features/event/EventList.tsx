import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listEvents } from '@/api/generated';
import { listEventsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { ChipRow } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { PageTitle } from '@/components/PageTitle';
import { Column } from '@/components/Stack';
import { SectionHeading } from '@/components/Text';
import { LocationBanner } from '@/features/location/LocationBanner';
import { MapAreaChip, ShowMapChip } from '@/features/map/chips';
import { useCurrentMinute } from '@/format/useCurrentMinute';
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferences } from '@/session/preferences';
import { requireMember } from '@/session/requireAccount';

import { EventCard } from './EventCard';
import { EventFilterChips } from './EventFilterChips';
import {
  clearEventFilters,
  type EventFilters,
  setEventFilters,
  useEventFilters,
  useEventSearch,
} from './filters';
import { formatDayHeading } from './scheduleText';
import { useUpcomingEvents } from './useUpcomingEvents';

function getEmptyReason(filters: EventFilters): 'filtered' | 'notGoing' | 'none' {
  if (filters.isNearMe || filters.isWeekend || filters.bounds) return 'filtered';
  return filters.isGoing ? 'notGoing' : 'none';
}

export function EventList({ onShowMap }: { onShowMap(): void }): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const language = useLanguage();
  const now = useCurrentMinute();
  const city = usePreferences((state) => state.city);
  const filters = useEventFilters();
  const { isNearMe, isGoing, bounds } = filters;
  const { params, isLocating, locationFallback } = useEventSearch();
  const overridesCity = isNearMe || isGoing || bounds !== undefined;
  const listParams = overridesCity ? { ...params, bounds } : { ...params, city };
  const query = usePagedQuery({
    queryKey: listEventsQueryKey({ query: listParams }),
    fetchPage: (cursor, signal) => listEvents({ query: { ...listParams, cursor }, signal }),
    enabled: !isLocating,
  });
  const events = useUpcomingEvents(query.data);
  const headings = events.map((event) => formatDayHeading(event, now, language));
  const emptyReason = getEmptyReason(filters);

  return (
    <PagedList
      query={query}
      items={events}
      skeletonShape="photoLeft"
      header={
        <>
          <PageTitle title={t('title')}>
            <ShowMapChip onPress={onShowMap} />
          </PageTitle>
          <ChipRow>
            {bounds ? <MapAreaChip onClear={() => setEventFilters({ bounds: undefined })} /> : null}
            <EventFilterChips />
          </ChipRow>
          <LocationBanner fallback={locationFallback} />
        </>
      }
      renderItem={({ item, index }) => (
        <Column gap={10}>
          {headings[index] !== headings[index - 1] && (
            <SectionHeading>{headings[index]}</SectionHeading>
          )}
          <EventCard event={item} />
        </Column>
      )}
      emptyState={{
        icon: 'calendar-heart',
        tone: 'event',
        title: t(`empty.${emptyReason}.title`),
        message: t(`empty.${emptyReason}.message`),
        ...(emptyReason !== 'none' && {
          action: {
            label: t('common:actions.clearFilters'),
            variant: 'secondary',
            onPress: clearEventFilters,
          },
        }),
      }}
      createAction={{
        label: t('add'),
        onPress: () => requireMember('post', () => router.push('/events/new')),
      }}
    />
  );
}
