import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/api/usePagedQuery';
import { sizes } from '@/theme/tokens';

import { Button } from './Button';
import { CreateButton } from './CreateButton';
import { ErrorState, RefreshErrorBanner } from './ErrorState';
import { OfflineBar } from './OfflineBar';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { Column } from './Stack';
import { StateMessage, type StateMessageProps } from './StateMessage';
import type { Action } from './Touchable';
import { usePullToRefresh } from './usePullToRefresh';

const CREATE_BUTTON_CLEARANCE = 96;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'extraData'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  /** Replaces the query's items where the app filters or reorders them. */
  items?: Item[];
  /** Scrolls with the rows: the title, the search field and the filters. */
  header?: ReactNode;
  skeletonShape?: SkeletonShape;
  /** Shown when the list has nothing yet. */
  emptyState: StateMessageProps;
  /** Given while a filter is active, so that an empty list says "No results". */
  onClearFilters?(): void;
  createAction?: Action;
}

function RowSeparator(): ReactNode {
  return <Column height={12} />;
}

/** A list that loads as it scrolls, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items: customItems,
  header,
  skeletonShape,
  emptyState,
  onClearFilters,
  createAction,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);
  const items = customItems ?? query.data ?? [];
  const hasData = query.data !== undefined;
  const showsEmptyState = hasData && items.length === 0 && !query.error && !onClearFilters;
  const hasInlineCreateButton = showsEmptyState && !emptyState.action;

  function renderPlaceholder(): ReactNode {
    if (query.error && !query.isFetching) return <ErrorState query={query} />;
    if (!hasData || query.error) return <Skeleton shape={skeletonShape} />;
    if (onClearFilters) {
      return (
        <StateMessage
          icon="magnify"
          tone={emptyState.tone}
          title={t('states.noResultsTitle')}
          message={t('states.noResultsMessage')}
          action={{
            label: t('actions.clearFilters'),
            variant: 'secondary',
            onPress: onClearFilters,
          }}
        />
      );
    }
    return (
      <StateMessage
        action={createAction && { ...createAction, variant: 'create', icon: 'plus' }}
        {...emptyState}
      />
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Column flex={1} backgroundColor="pageBackground">
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <Column gap={12} paddingTop={header ? sizes.pageGutter : 0} paddingBottom={12}>
            {header}
            {items.length > 0 && <RefreshErrorBanner query={query} />}
          </Column>
        }
        ListEmptyComponent={<>{renderPlaceholder()}</>}
        ListFooterComponent={
          <Column
            paddingTop={16}
            paddingBottom={insets.bottom + (createAction ? CREATE_BUTTON_CLEARANCE : 8)}
          >
            {query.isFetchingNextPage && <ActivityIndicator aria-label={t('states.loading')} />}
            {query.isFetchNextPageError && !query.isFetching && (
              <Button
                variant="secondary"
                icon="refresh"
                label={t('actions.retry')}
                onPress={loadNextPage}
              />
            )}
          </Column>
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        // Anchoring would scroll past the new first rows after a filter change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: sizes.pageGutter }}
        {...listProps}
      />
      {createAction && !hasInlineCreateButton && <CreateButton {...createAction} />}
    </Column>
  );
}
