import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getErrorStatus } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';

interface PinPreviewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** The card of the selected pin, with its loading and error states. */
export function PinPreview<Data>({ query, children }: PinPreviewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined && getErrorStatus(query.error) !== 404) {
    return children(query.data);
  }
  if (!query.error) {
    return <Skeleton count={1} />;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-outline"
      message={describeError(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}
