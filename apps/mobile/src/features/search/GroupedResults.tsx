import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchType } from '@/api/generated';
import { DividedRows, SectionCard } from '@/components/Card';
import { ErrorState, RefreshErrorBanner } from '@/components/ErrorState';
import { OfflineBar } from '@/components/OfflineBar';
import { ScrollPage } from '@/components/ScrollPage';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { postTypes } from '@/features/post/postTypes';

import { AskCommunityCard, useNoResultsState } from './askCommunity';
import { SearchHitRow } from './SearchHitRow';
import { type SearchParameters, useSearch } from './useSearch';

const HITS_PER_SECTION = 3;

interface GroupedResultsProps {
  parameters: SearchParameters;
  onOpenHit(): void;
  onSelectType(type: SearchType): void;
}

/** The best hits of every section. */
export function GroupedResults({
  parameters,
  onOpenHit,
  onSelectType,
}: GroupedResultsProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const query = useSearch({ ...parameters, limit: HITS_PER_SECTION });
  const noResultsState = useNoResultsState(parameters.q);
  const hits = query.data?.items ?? [];

  function renderPlaceholder(): ReactNode {
    if (query.error && !query.isFetching) return <ErrorState query={query} />;
    return query.isSuccess && !query.isPlaceholderData ? (
      <StateMessage {...noResultsState} />
    ) : (
      <Skeleton />
    );
  }

  function renderSection(type: SearchType): ReactNode {
    const seeAllAction = { label: t('common:actions.seeAll'), onPress: () => onSelectType(type) };
    return (
      <SectionCard
        key={type}
        tone={postTypes[type].tone}
        icon={postTypes[type].icon}
        title={t(`sections.${type}`)}
        action={query.data?.truncatedTypes.includes(type) ? seeAllAction : undefined}
      >
        <DividedRows>
          {hits.map(
            (hit) =>
              hit.type === type && <SearchHitRow key={hit.id} hit={hit} onOpen={onOpenHit} />,
          )}
        </DividedRows>
      </SectionCard>
    );
  }

  return (
    <>
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      {/* The key scrolls back to the top for each new search. */}
      <ScrollPage key={parameters.q} onRefresh={query.refetch} keyboardDismissMode="on-drag">
        {hits.length === 0 ? (
          renderPlaceholder()
        ) : (
          <Column
            gap={14}
            opacity={query.isPlaceholderData ? 0.6 : 1}
            aria-busy={query.isPlaceholderData}
          >
            <RefreshErrorBanner query={query} />
            {[...new Set(hits.map((hit) => hit.type))].map(renderSection)}
            <AskCommunityCard text={parameters.q} />
          </Column>
        )}
      </ScrollPage>
    </>
  );
}
