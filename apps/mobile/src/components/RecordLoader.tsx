import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getErrorStatus } from '@/api/errors';

import { ErrorState, NotFoundState } from './ErrorState';
import { OfflineBar } from './OfflineBar';
import { type PageShape, PageSkeleton } from './PageSkeleton';
import { Screen } from './Screen';
import { ScrollPage } from './ScrollPage';

export interface RecordLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  skeletonShape?: PageShape;
  children(data: Data): ReactNode;
}

/** Shows a loading, error or not-found screen until `query` has data; `children` then draws the screen. */
export function RecordLoader<Data>({
  title,
  query,
  skeletonShape,
  children,
}: RecordLoaderProps<Data>): ReactNode {
  const isNotFound = getErrorStatus(query.error) === 404;
  // A query drops its placeholder when the request fails. Keeping it lets a listed record open offline.
  const [placeholder] = useState(query.isPlaceholderData ? query.data : undefined);
  const data = query.data ?? (query.error ? placeholder : undefined);
  if (data !== undefined && !isNotFound) {
    return children(data);
  }

  function renderPlaceholder(): ReactNode {
    if (isNotFound) return <NotFoundState />;
    if (query.error) return <ErrorState query={query} />;
    return <PageSkeleton shape={skeletonShape} />;
  }

  return (
    <Screen title={title}>
      <OfflineBar />
      <ScrollPage>{renderPlaceholder()}</ScrollPage>
    </Screen>
  );
}
