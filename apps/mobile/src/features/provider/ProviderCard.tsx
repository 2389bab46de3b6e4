import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDistance } from '@/features/location/distance';
import { useLanguage } from '@/i18n/useLanguage';

import { categoryIcons } from './options';
import { formatRating } from './rating';
import { useProviderSubtitle } from './useProviderSubtitle';

export const ProviderCard = memo(function ProviderCard({
  provider,
}: {
  provider: Provider;
}): ReactNode {
  const { t } = useTranslation('provider');
  const language = useLanguage();
  const { name, trusted, languages, ratingAvg, ratingCount, distanceKm } = provider;
  const distance = distanceKm !== undefined && formatDistance(distanceKm, language);
  const subtitle = [useProviderSubtitle(provider), distance].filter(Boolean).join(' · ');
  const average = ratingAvg === null ? undefined : formatRating(ratingAvg, language);
  const labelParts = [
    name,
    subtitle,
    trusted && t('trusted.label'),
    ...languages.map((code) => t(`languages.${code}`)),
    average ? t('rating.summary', { average, count: ratingCount }) : t('rating.none'),
  ];
  return (
    <TouchableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/providers/${provider.id}`)}
      gap={10}
      padding={14}
    >
      <Row gap={12}>
        <IconTile icon={categoryIcons[provider.category]} tone="provider" size={48} />
        <Column flex={1}>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
      </Row>
      <Row gap={8} flexWrap="wrap">
        {trusted && <Badge tone="success" icon="check-decagram" label={t('trusted.label')} />}
        {languages.length > 0 && (
          <IconLabel icon="translate" label={languages.join(' · ').toUpperCase()} />
        )}
        <Row gap={3} marginLeft="auto">
          {average ? (
            <>
              <Icon name="star" size={18} color="ratingIcon" />
              <Text weight="bold">{average}</Text>
            </>
          ) : null}
          <Text variant="caption" color="textMuted">
            {average ? `(${ratingCount})` : t('rating.none')}
          </Text>
        </Row>
      </Row>
    </TouchableCard>
  );
});
