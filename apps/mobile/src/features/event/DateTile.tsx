import type { ReactNode } from 'react';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/useLanguage';

import { formatEventDate } from './scheduleText';

export const DATE_TILE_SIZE = 48;

/** The weekday over the day of the month. Decorative: the text or label beside it has the date. */
export function DateTile({ instant }: { instant: string }): ReactNode {
  const language = useLanguage();
  return (
    <Column
      minWidth={DATE_TILE_SIZE}
      padding={4}
      alignItems="center"
      borderRadius="control"
      backgroundColor="eventTint"
      aria-hidden
    >
      <Text variant="overline" color="eventText" textTransform="uppercase">
        {formatEventDate(instant, 'EEE', language)}
      </Text>
      <Text variant="price" color="eventText">
        {formatEventDate(instant, 'd', language)}
      </Text>
    </Column>
  );
}
