import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { requireAccount } from '@/session/requireAccount';

import { NEARBY_RADIUS_KM, setEventFilters, useEventFilters } from './filters';

export function EventFilterChips(): ReactNode {
  const { t } = useTranslation('event');
  const { isNearMe, isWeekend, isGoing } = useEventFilters();
  return (
    <>
      <Chip
        icon="near-me"
        label={
          isNearMe ? t('filters.nearMeWithin', { radius: NEARBY_RADIUS_KM }) : t('filters.nearMe')
        }
        isSelected={isNearMe}
        onPress={() => setEventFilters({ isNearMe: !isNearMe, bounds: undefined })}
      />
      <Chip
        label={t('filters.weekend')}
        isSelected={isWeekend}
        onPress={() => setEventFilters({ isWeekend: !isWeekend })}
      />
      <Chip
        label={t('going')}
        isSelected={isGoing}
        onPress={() => requireAccount('attend', () => setEventFilters({ isGoing: !isGoing }))}
      />
    </>
  );
}
