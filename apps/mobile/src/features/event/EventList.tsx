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
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferences } from '@/session/preferences';
import { requireMember } from '@/session/requireAccount';

import { EventCard } from './EventCard';
import { EventFilterChips } from './EventFilterChips';
import { clearEventFilters, setEventFilters, useEventFilters, useEventSearch } from './filters';
import { formatDayHeading } from './scheduleText';
import { useCurrentMinute } from './useCurrentMinute';
import { useUpcomingEvents } from './useUpcomingEvents';

export function EventList({ onShowMap }: { onShowMap(): void }): ReactNode {
  const { t } = useTranslation('event');
  const language = useLanguage();
  const now = useCurrentMinute();
  const city = usePreferences((state) => state.city);
  const { isNearMe, isWeekend, isGoing, bounds } = useEventFilters();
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
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      onClearFilters={overridesCity || isWeekend ? clearEventFilters : undefined}
      createAction={{
        label: t('add'),
        onPress: () => requireMember('post', () => router.push('/events/new')),
      }}
    />
  );
}
