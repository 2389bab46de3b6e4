import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getErrorStatus, isUnreachableError } from '@/api/errors';

import { Banner } from './Banner';
import { StateMessage } from './StateMessage';

/** The part of a TanStack query that the error states use. */
interface RetryableQuery {
  error: Error | null;
  refetch(): Promise<unknown>;
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="compass-off-outline"
      tone="news"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
      action={{
        label: t('actions.goHome'),
        variant: 'secondary',
        onPress: () => router.dismissTo('/'),
      }}
    />
  );
}

/** A failed read with nothing cached to show. */
export function ErrorState({ query }: { query: RetryableQuery }): ReactNode {
  const { t } = useTranslation();
  if (getErrorStatus(query.error) === 404) {
    return <NotFoundState />;
  }
  const isUnreachable = isUnreachableError(query.error);
  return (
    <StateMessage
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-outline'}
      tone={isUnreachable ? 'news' : 'danger'}
      title={isUnreachable ? t('states.offlineTitle') : t('states.errorTitle')}
      message={describeError(query.error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}

export function ErrorBanner({ query }: { query: RetryableQuery }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="alert-outline"
      message={describeError(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}

/** A failed refresh, above the cached content. `OfflineBar` covers an unreachable server. */
export function RefreshErrorBanner({ query }: { query: RetryableQuery }): ReactNode {
  return query.error && !isUnreachableError(query.error) ? <ErrorBanner query={query} /> : null;
}
