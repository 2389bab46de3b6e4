import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Stack';

import { STAR_VALUES } from './rating';

function getStarIcon(starValue: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starValue) return 'star';
  return nearestHalf > starValue - 1 ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation('provider');
  return (
    <Row accessible role="img" aria-label={t('rating.stars', { count: rating })}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={18} color="ratingIcon" />
      ))}
    </Row>
  );
}
