import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/Badge';
import { TouchableCard } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/features/photo/Photo';
import { useLanguage } from '@/i18n/useLanguage';

import { formatSchedule } from './scheduleText';
import { formatVenue } from './venueText';

function useEventBadge({ status, isGoing }: Event): BadgeProps | undefined {
  const { t } = useTranslation('event');
  if (status === 'cancelled') return { tone: 'danger', icon: 'close', label: t('cancelled') };
  return isGoing ? { tone: 'success', icon: 'check', label: t('going') } : undefined;
}

export const EventCard = memo(function EventCard({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const language = useLanguage();
  const badge = useEventBadge(event);
  const schedule = formatSchedule(event, language);
  const venue = formatVenue(event, language);
  const attendance = event.goingCount > 0 && t('goingCount', { count: event.goingCount });
  const isCancelled = event.status === 'cancelled';
  return (
    <TouchableCard
      label={[event.title, badge?.label, schedule, venue, attendance].filter(Boolean).join(', ')}
      onPress={() => router.push(`/events/${event.id}`)}
      flexDirection="row"
      minHeight={104}
    >
      <Photo
        photoKey={event.imageKey}
        size="thumbnail"
        tone="event"
        icon="calendar-heart"
        width="30%"
        maxWidth={140}
      />
      <Column flex={1} gap={5} paddingHorizontal={14} paddingVertical={12} justifyContent="center">
        <Text
          variant="overline"
          color={isCancelled ? 'textMuted' : 'eventText'}
          textDecorationLine={isCancelled ? 'line-through' : 'none'}
          textTransform="uppercase"
          letterSpacing={0.5}
        >
          {schedule}
        </Text>
        <Text variant="cardTitle" numberOfLines={3}>
          {event.title}
        </Text>
        <IconLabel icon="map-marker-outline" label={venue} numberOfLines={2} />
        {attendance || badge ? (
          <Row gap={6} justifyContent="space-between" flexWrap="wrap">
            {attendance ? <IconLabel icon="account-multiple-outline" label={attendance} /> : null}
            {badge && <Badge {...badge} />}
          </Row>
        ) : null}
      </Column>
    </TouchableCard>
  );
});
