import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/useLanguage';

import { formatRating } from './rating';
import { Stars } from './Stars';

function StarCountBar({
  stars,
  count,
  total,
}: {
  stars: number;
  count: number;
  total: number;
}): ReactNode {
  const { t } = useTranslation('provider');
  return (
    <Row
      gap={8}
      accessible
      aria-label={`${t('rating.stars', { count: stars })}: ${t('rating.count', { count })}`}
    >
      <Text variant="caption" weight="semibold" minWidth={10} textAlign="center">
        {stars}
      </Text>
      <Column flex={1} height={8} borderRadius="pill" backgroundColor="insetBackground">
        <Column
          width={`${(count / total) * 100}%`}
          height={8}
          borderRadius="pill"
          backgroundColor="ratingIcon"
        />
      </Column>
      <Text variant="caption" color="textMuted" minWidth={18} textAlign="right">
        {count}
      </Text>
    </Row>
  );
}

export function RatingBreakdown({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('provider');
  const language = useLanguage();
  const { ratingAvg, ratingCount, starCounts } = provider;
  if (ratingAvg === null) {
    return (
      <Row gap={12}>
        <IconTile icon="star-outline" tone="guide" size={48} />
        <Column flex={1}>
          <Text variant="cardTitle">{t('rating.none')}</Text>
          <Text variant="caption" color="textMuted">
            {t('rating.noneMessage')}
          </Text>
        </Column>
      </Row>
    );
  }
  return (
    <Row gap={20}>
      <Column alignItems="center" gap={2}>
        <Text variant="pageTitle">{formatRating(ratingAvg, language)}</Text>
        <Stars rating={ratingAvg} />
        <Text variant="caption" color="textMuted">
          {t('rating.count', { count: ratingCount })}
        </Text>
      </Column>
      <Column flex={1}>
        {starCounts
          .map((count, index) => (
            <StarCountBar key={index} stars={index + 1} count={count} total={ratingCount} />
          ))
          .reverse()}
      </Column>
    </Row>
  );
}
