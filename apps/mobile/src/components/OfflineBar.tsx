import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/connectivity';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** `updatedAt` is when the content under the bar was fetched. */
export function OfflineBar({ updatedAt }: { updatedAt?: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Row
      justifyContent="center"
      gap={8}
      paddingHorizontal={16}
      paddingVertical={7}
      backgroundColor="inverseBackground"
      role="status"
      aria-live="polite"
    >
      <Icon name="cloud-off-outline" size={16} color="onInverse" />
      <Text variant="caption" weight="semibold" color="onInverse" flexShrink={1}>
        {updatedAt
          ? t('offline.barWithAge', { age: formatAge(updatedAt, language) })
          : t('offline.bar')}
      </Text>
    </Row>
  );
}
