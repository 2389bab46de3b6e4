import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { DetailLayout } from '@/components/DetailLayout';
import { Column } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { MapPreview } from '@/features/map/MapPreview';
import { PhotoCarousel } from '@/features/photo/PhotoCarousel';
import { AuthorLine } from '@/features/post/AuthorLine';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { PostActions } from '@/features/post/PostActions';
import { useCurrentMinute } from '@/format/useCurrentMinute';

import { AttendanceBar } from './AttendanceBar';
import { EventFacts } from './EventFacts';
import { hasEnded } from './schedule';
import { useEvent } from './useEvent';
import { useOrganizerActions } from './useOrganizerActions';

function EventActions({ event }: { event: Event }): ReactNode {
  const organizerActions = useOrganizerActions(event);
  return <PostActions post={{ ...event, type: 'event' }} ownerActions={organizerActions} />;
}

function StatusBanner({ event, now }: { event: Event; now: number }): ReactNode {
  const { t } = useTranslation('event');
  if (event.status === 'cancelled') {
    return (
      <Banner tone="danger" icon="calendar-remove-outline" message={t('errors.event_cancelled')} />
    );
  }
  return (
    hasEnded(event, now) && <Banner tone="news" icon="history" message={t('errors.event_ended')} />
  );
}

export function EventScreen(): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  const now = useCurrentMinute();
  return (
    <DetailLayout
      title={t('common:postTypes.event')}
      query={query}
      skeletonShape="photoTop"
      renderActions={(event) => <EventActions event={event} />}
      renderHero={({ imageKey }) =>
        imageKey ? <PhotoCarousel photoKeys={[imageKey]} aspectRatio={16 / 9} /> : null
      }
      renderFooter={(event) =>
        !hasEnded(event, now) &&
        (event.status === 'active' || event.isGoing) && <AttendanceBar event={event} />
      }
    >
      {(event) => (
        <>
          <HiddenBanner reason={event.hiddenReason} />
          <StatusBanner event={event} now={now} />
          <Column gap={8}>
            <Text variant="detailTitle" role="heading">
              {event.title}
            </Text>
            <AuthorLine author={event.author} details={[t('organizer')]} />
          </Column>
          <EventFacts event={event} now={now} />
          {event.description ? (
            <Column gap={6} paddingVertical={4}>
              <SectionHeading>{t('about')}</SectionHeading>
              <GlossaryText text={event.description} userSelect="text" />
            </Column>
          ) : null}
          <MapPreview coordinates={event} label={event.address || event.venue} tone="event" />
        </>
      )}
    </DetailLayout>
  );
}
