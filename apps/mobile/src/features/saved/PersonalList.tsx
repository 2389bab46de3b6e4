import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostSummary, PostType } from '@/api/generated';
import type { PagedQuery } from '@/api/usePagedQuery';
import { Chip, ChipRow } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { StateMessageProps } from '@/components/StateMessage';
import type { Action } from '@/components/Touchable';

interface PersonalListProps {
  title: string;
  query: PagedQuery<PostSummary>;
  types: PostType[];
  selectedType: PostType | undefined;
  onSelectType(type: PostType | undefined): void;
  renderItem(row: { item: PostSummary }): ReactElement;
  emptyState: StateMessageProps;
  createAction?: Action;
}

/** The screen of My posts and of Saved: posts of every type under a type filter. */
export function PersonalList({
  title,
  types,
  selectedType,
  onSelectType,
  ...listProps
}: PersonalListProps): ReactNode {
  const { t } = useTranslation(['saved', 'common']);
  return (
    <Screen title={title}>
      <PagedList
        {...listProps}
        onClearFilters={selectedType && (() => onSelectType(undefined))}
        header={
          <ChipRow>
            {[undefined, ...types].map((type) => (
              <Chip
                key={type ?? 'all'}
                label={type ? t(`types.${type}`) : t('common:filters.all')}
                isSelected={type === selectedType}
                onPress={() => onSelectType(type)}
              />
            ))}
          </ChipRow>
        }
      />
    </Screen>
  );
}
