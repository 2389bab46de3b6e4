import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { MapMarkers } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { RefreshErrorBanner } from '@/components/ErrorState';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/number';
import { useLanguage } from '@/i18n/useLanguage';
import { shadows } from '@/theme/tokens';

interface MapStatusProps {
  query: UseQueryResult<MapMarkers>;
  onSearchArea(): void;
}

/** Floats under the filters: "Search this area" with its total, or why there is nothing to list. */
export function MapStatus({ query, onSearchArea }: MapStatusProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  if (query.error) {
    return <RefreshErrorBanner query={query} />;
  }
  if (query.data?.total) {
    return (
      <Chip
        icon="magnify"
        label={t('searchArea', { total: formatNumber(query.data.total, language) })}
        alignSelf="center"
        boxShadow={shadows.floating}
        onPress={onSearchArea}
      />
    );
  }
  return (
    <Row
      role="status"
      alignSelf="center"
      gap={8}
      paddingHorizontal={14}
      paddingVertical={8}
      borderRadius="pill"
      backgroundColor="cardBackground"
      boxShadow={shadows.floating}
    >
      {query.isFetching && <ActivityIndicator />}
      <Text color="textMuted" flexShrink={1}>
        {query.isFetching ? t('common:states.loading') : t('emptyArea')}
      </Text>
    </Row>
  );
}
