import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/useLanguage';

import { DATE_TILE_SIZE, DateTile } from './DateTile';
import { hasEnded } from './schedule';
import { formatLongDate, formatTimeRange } from './scheduleText';
import { useCalendarExport } from './useCalendarExport';

function FactRow({
  tile,
  title,
  detail,
}: {
  tile: ReactNode;
  title: string;
  detail: string;
}): ReactNode {
  return (
    <Row gap={12}>
      {tile}
      <Column flex={1}>
        <Text variant="cardTitle">{title}</Text>
        <Text color="textMuted">{detail}</Text>
      </Column>
    </Row>
  );
}

/** When and where an event is. */
export function EventFacts({ event, now }: { event: Event; now: number }): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const language = useLanguage();
  const exportToCalendar = useCalendarExport();
  return (
    <Card gap={14} padding={14}>
      <FactRow
        tile={<DateTile instant={event.startAt} />}
        title={formatLongDate(event.startAt, now, language)}
        detail={formatTimeRange(event, language)}
      />
      <FactRow
        tile={<IconTile icon="map-marker-outline" tone="event" size={DATE_TILE_SIZE} />}
        title={event.venue}
        detail={(event.city === 'other' && event.address) || t(`common:cities.${event.city}`)}
      />
      {event.status !== 'cancelled' && !hasEnded(event, now) && (
        <Button
          isCompact
          variant="secondary"
          icon="calendar-plus"
          label={t('calendar.add')}
          onPress={() => exportToCalendar(event)}
        />
      )}
    </Card>
  );
}
