import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Answer, listAnswers, type Question } from '@/api/generated';
import {
  getQuestionOptions,
  listAnswersQueryKey,
  listQuestionsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  buildPagedQueryKey,
  findListedItem,
  type PagedQuery,
  usePagedQuery,
} from '@/api/usePagedQuery';

/** Most threads fit in one page. */
const ANSWER_PAGE_SIZE = 50;

export function useQuestion(id: string): UseQueryResult<Question> {
  return useQuery({
    ...getQuestionOptions({ path: { id } }),
    placeholderData: () => findListedItem<Question>(listQuestionsQueryKey(), id),
  });
}

export function buildAnswersQueryKey(questionId: string): QueryKey {
  return buildPagedQueryKey(listAnswersQueryKey({ path: { id: questionId } }));
}

export function useAnswers(questionId: string): PagedQuery<Answer> {
  const path = { id: questionId };
  return usePagedQuery({
    queryKey: listAnswersQueryKey({ path }),
    fetchPage: (cursor, signal) =>
      listAnswers({ path, query: { cursor, limit: ANSWER_PAGE_SIZE }, signal }),
  });
}
