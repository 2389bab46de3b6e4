import type { ReactNode } from 'react';

import { RefreshErrorBanner } from './ErrorState';
import { Footer } from './Footer';
import { OfflineBar } from './OfflineBar';
import { RecordLoader, type RecordLoaderProps } from './RecordLoader';
import { Screen } from './Screen';
import { ScrollPage } from './ScrollPage';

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
