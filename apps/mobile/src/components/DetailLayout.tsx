import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getErrorStatus } from '@/api/errors';

import { ErrorState, NotFoundState, RefreshErrorBanner } from './ErrorState';
import { Footer } from './Footer';
import { OfflineBar } from './OfflineBar';
import { type PageShape, PageSkeleton } from './PageSkeleton';
import { Screen } from './Screen';
import { ScrollPage } from './ScrollPage';

interface RecordLoaderProps<Data> {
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
  const status = getErrorStatus(query.error);
  // A link with a malformed ID gets a 400.
  const isNotFound = status === 404 || status === 400;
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

interface DetailLayoutProps<Data> extends RecordLoaderProps<Data> {
  renderActions?(data: Data): ReactNode;
  renderHero?(data: Data): ReactNode;
  renderFooter?(data: Data): ReactNode;
  /** Replaces the refetch of `query` on a screen that has other queries too. */
  onRefresh?(): Promise<unknown>;
}

/** The screen of one record, with its loading, error, not-found and offline states. */
export function DetailLayout<Data>({
  renderActions,
  renderHero,
  renderFooter,
  onRefresh,
  children,
  ...loaderProps
}: DetailLayoutProps<Data>): ReactNode {
  const { title, query } = loaderProps;
  return (
    <RecordLoader {...loaderProps}>
      {(data) => {
        const footer = renderFooter?.(data);
        return (
          <Screen title={title} actions={renderActions?.(data)}>
            <OfflineBar updatedAt={query.dataUpdatedAt} />
            <ScrollPage hero={renderHero?.(data)} onRefresh={onRefresh ?? query.refetch}>
              <RefreshErrorBanner query={query} />
              {children(data)}
            </ScrollPage>
            {footer ? <Footer>{footer}</Footer> : null}
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
