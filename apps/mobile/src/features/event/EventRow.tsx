import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLanguage } from '@/i18n/useLanguage';

import { DateTile } from './DateTile';
import { formatSchedule, formatStartTime } from './scheduleText';
import { formatVenue } from './venueText';

interface EventRowProps {
  event: Pick<Event, 'id' | 'title' | 'startAt' | 'endAt' | 'venue' | 'status' | 'distanceKm'>;
}

/** A compact event, as a row inside a card. */
export function EventRow({ event }: EventRowProps): ReactNode {
  const { t } = useTranslation('event');
  const language = useLanguage();
  const venue = formatVenue(event, language);
  const isCancelled = event.status === 'cancelled';
  return (
    <Touchable
      label={[event.title, isCancelled && t('cancelled'), formatSchedule(event, language), venue]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/events/${event.id}`)}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingHorizontal={14}
      paddingVertical={10}
    >
      <DateTile instant={event.startAt} />
      <Column flex={1} gap={1}>
        <Text variant="cardTitle" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {`${formatStartTime(event, language)} · ${venue}`}
        </Text>
      </Column>
      {isCancelled && <Badge tone="danger" label={t('cancelled')} />}
    </Touchable>
  );
}
