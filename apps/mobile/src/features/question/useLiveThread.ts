import { useIsFocused } from 'expo-router';

import {
  getQuestionQueryKey,
  listQuestionsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { refetchLiveQuery } from '@/api/socket/liveQueries';
import type { SocketEvent } from '@/api/socket/SocketClient';
import { useSocketSubscription } from '@/api/socket/useSocketSubscription';

import { buildAnswersQueryKey } from './queries';
import { evictAnswer, storeAnswer, storeQuestion } from './threadCache';

function refetchThread(questionId: string): void {
  void refetchLiveQuery(getQuestionQueryKey({ path: { id: questionId } }));
  void refetchLiveQuery(buildAnswersQueryKey(questionId));
}

/** A removal is followed by a refetch, since a hidden post's author and moderators still see it. */
function applyThreadEvent(event: SocketEvent): void {
  if ('answer' in event) {
    if ('body' in event.answer) {
      storeAnswer(event.answer, { isNew: event.type === 'answer.created' });
    } else {
      evictAnswer(event.answer);
      refetchThread(event.answer.questionId);
    }
  } else if ('question' in event) {
    if ('body' in event.question) {
      storeQuestion(event.question);
    } else {
      refetchThread(event.question.id);
    }
    void queryClient.invalidateQueries({ queryKey: listQuestionsQueryKey() });
  }
}

/** Keeps a thread's cached question and answers current while its screen is focused. Returns whether it does. */
export function useLiveThread(questionId: string): boolean {
  return useSocketSubscription({
    questionId,
    enabled: useIsFocused(),
    onEvent: applyThreadEvent,
    onSubscribed: () => refetchThread(questionId),
  });
}
