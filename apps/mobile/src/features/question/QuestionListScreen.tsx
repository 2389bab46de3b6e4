import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listQuestions, type Question } from '@/api/generated';
import { listQuestionsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { PagedList } from '@/components/PagedList';
import { usePreferences } from '@/session/preferences';

import { buildListQuery, clearQuestionFilters, useQuestionFilters } from './filters';
import { openAskForm } from './navigation';
import { QuestionCard } from './QuestionCard';
import { QuestionListHeader } from './QuestionListHeader';

function renderQuestion({ item }: { item: Question }): ReactElement {
  return <QuestionCard question={item} />;
}

export function QuestionListScreen(): ReactNode {
  const { t } = useTranslation('question');
  const filters = useQuestionFilters();
  const city = usePreferences((state) => state.city);
  const query = buildListQuery(filters, city);
  const questions = usePagedQuery({
    queryKey: listQuestionsQueryKey({ query }),
    fetchPage: (cursor, signal) => listQuestions({ query: { ...query, cursor }, signal }),
  });
  const isFiltered = Boolean(query.q || filters.topic || filters.status);
  return (
    <PagedList
      query={questions}
      header={<QuestionListHeader />}
      renderItem={renderQuestion}
      emptyState={{
        icon: 'forum-outline',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
      }}
      onClearFilters={isFiltered ? clearQuestionFilters : undefined}
      createAction={{
        label: t('list.ask'),
        onPress: () => openAskForm({ topic: filters.topic, title: query.q }),
      }}
    />
  );
}
