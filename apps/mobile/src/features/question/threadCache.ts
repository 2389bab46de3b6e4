import type { InfiniteData } from '@tanstack/react-query';

import type { Answer, AnswerPage, Question } from '@/api/generated';
import { getQuestionQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { updateLiveQuery } from '@/api/socket/liveQueries';

import { buildAnswersQueryKey } from './queries';

function updateAnswerPages(
  questionId: string,
  updateItems: (page: AnswerPage, pages: AnswerPage[]) => Answer[],
): void {
  updateLiveQuery<InfiniteData<AnswerPage>>(buildAnswersQueryKey(questionId), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page, data.pages) })),
  }));
}

export function storeQuestion(question: Question): void {
  updateLiveQuery(getQuestionQueryKey({ path: { id: question.id } }), () => question);
}

/**
 * Updates a loaded answer at its index, so that an upvote does not reorder the visible rows.
 * Any other answer is appended if it is new or if no further page could hold it.
 */
export function storeAnswer(answer: Answer, { isNew }: { isNew: boolean }): void {
  updateAnswerPages(answer.questionId, (page, pages) => {
    const isLoaded = pages.some(({ items }) => items.some(({ id }) => id === answer.id));
    if (isLoaded) {
      // An event has no `isUpvoted`.
      return page.items.map((item) =>
        item.id === answer.id ? { isUpvoted: item.isUpvoted, ...answer } : item,
      );
    }
    const isLastPage = page === pages[pages.length - 1];
    return isLastPage && (isNew || page.nextCursor === null) ? [...page.items, answer] : page.items;
  });
}

export function evictAnswer({ id, questionId }: Pick<Answer, 'id' | 'questionId'>): void {
  updateAnswerPages(questionId, ({ items }) => items.filter((item) => item.id !== id));
}

export function storeUpvote({ id, questionId }: Answer, isUpvoted: boolean): void {
  updateAnswerPages(questionId, ({ items }) =>
    items.map((item) =>
      item.id === id && Boolean(item.isUpvoted) !== isUpvoted
        ? { ...item, isUpvoted, upvotes: item.upvotes + (isUpvoted ? 1 : -1) }
        : item,
    ),
  );
}
