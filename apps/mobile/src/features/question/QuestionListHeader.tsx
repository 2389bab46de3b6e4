import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { vPublicQuestionStatus } from '@/api/generated/valibot.gen';
import { Chip, ChipRow, FilterChip } from '@/components/Chip';
import { PageTitle } from '@/components/PageTitle';
import { SearchField } from '@/components/SearchField';
import { useTopicOptions } from '@/features/post/options';

import { type StatusFilter, useQuestionFilters } from './filters';

const STATUS_FILTERS: StatusFilter[] = ['unanswered', ...vPublicQuestionStatus.options];

const setFilters = useQuestionFilters.setState;

export function QuestionListHeader(): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const filters = useQuestionFilters();
  const topicOptions = [{ value: undefined, label: t('common:filters.all') }, ...useTopicOptions()];
  return (
    <>
      <PageTitle title={t('list.title')}>
        <Chip
          role="checkbox"
          icon={filters.isCountryWide ? 'check' : 'map-marker-multiple-outline'}
          label={t('list.allCities')}
          isSelected={filters.isCountryWide}
          onPress={() => setFilters({ isCountryWide: !filters.isCountryWide })}
        />
      </PageTitle>
      <SearchField
        placeholder={t('list.search')}
        value={filters.searchText}
        onSearch={(searchText) => setFilters({ searchText })}
      />
      <ChipRow>
        <FilterChip
          label={t('list.status')}
          options={STATUS_FILTERS.map((value) => ({ value, label: t(`statuses.${value}`) }))}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        {topicOptions.map(({ value: topic, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={topic === filters.topic}
            onPress={() => setFilters({ topic })}
          />
        ))}
      </ChipRow>
    </>
  );
}
