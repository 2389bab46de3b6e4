import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorStatus } from '@/api/errors';
import { ErrorBanner } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';

interface PinPreviewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** The card of the selected pin, with its loading and error states. */
export function PinPreview<Data>({ query, children }: PinPreviewProps<Data>): ReactNode {
  if (query.data !== undefined && getErrorStatus(query.error) !== 404) {
    return children(query.data);
  }
  return query.error ? <ErrorBanner query={query} /> : <Skeleton count={1} />;
}
