import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/PagedList';
import { PageTitle } from '@/components/PageTitle';
import { SearchField } from '@/components/SearchField';
import { usePreferences } from '@/session/preferences';
import { requireMember } from '@/session/requireAccount';

import { ClassifiedCard } from './ClassifiedCard';
import { ClassifiedFilterChips } from './ClassifiedFilterChips';
import { findDayHeading } from './dayGroups';
import {
  buildListQuery,
  clearFilters,
  hasNarrowingFilter,
  updateFilters,
  useClassifiedFilters,
} from './filterStore';
import { useClassifieds } from './queries';

function openNewAd(): void {
  requireMember('post', () => router.push('/classifieds/new'));
}

export function ClassifiedsScreen(): ReactNode {
  const { t } = useTranslation('classified');
  const filters = useClassifiedFilters();
  const city = usePreferences((state) => state.city);
  const parameters = buildListQuery(filters, city);
  const query = useClassifieds(parameters);
  // Search results are ordered by relevance, so they have no day headings.
  const datedAds = parameters?.q ? undefined : query.data;
  return (
    <PagedList
      query={query}
      renderItem={({ item, index }) => (
        <ClassifiedCard ad={item} heading={datedAds && findDayHeading(datedAds, index)} />
      )}
      extraData={datedAds}
      skeletonShape="photoLeft"
      header={
        <>
          <PageTitle title={t('list.title')} />
          <SearchField
            placeholder={t('list.search')}
            value={filters.searchText ?? ''}
            onSearch={(searchText) => updateFilters({ searchText })}
          />
          <ClassifiedFilterChips />
        </>
      }
      emptyState={{
        icon: 'tag-outline',
        tone: 'classified',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
      }}
      onClearFilters={hasNarrowingFilter(filters) ? clearFilters : undefined}
      createAction={{ label: t('list.create'), onPress: openNewAd }}
    />
  );
}
