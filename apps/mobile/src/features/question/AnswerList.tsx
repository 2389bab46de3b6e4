import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Answer, Question } from '@/api/generated';
import { PagedList } from '@/components/PagedList';
import { useIsCurrentUser } from '@/session/store';

import { AnswerCard } from './AnswerCard';
import { useAnswers } from './queries';

interface AnswerListProps {
  question: Question;
  header: ReactNode;
  /** The list scrolls to its end when this answer appears in it. */
  postedAnswerId: string | undefined;
}

export function AnswerList({ question, header, postedAnswerId }: AnswerListProps): ReactNode {
  const { t } = useTranslation('question');
  const listRef = useRef<FlashListRef<Answer>>(null);
  const query = useAnswers(question.id);
  const isAsker = useIsCurrentUser(question.author);
  const answers = query.data ?? [];
  const isAccepted = ({ id }: Answer): boolean => id === question.acceptedAnswerId;
  const listedPostedAnswerId = answers.find(({ id }) => id === postedAnswerId)?.id;
  const emptyMessage = isAsker ? t('thread.emptyMessageForAsker') : t('thread.emptyMessage');

  useEffect(() => {
    if (!listedPostedAnswerId) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      listRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
  }, [listedPostedAnswerId]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={[...answers.filter(isAccepted), ...answers.filter((answer) => !isAccepted(answer))]}
      header={header}
      renderItem={({ item }) => (
        <AnswerCard
          answer={item}
          isAccepted={isAccepted(item)}
          canAccept={isAsker && question.status !== 'hidden'}
        />
      )}
      emptyState={{
        icon: 'message-text-outline',
        title: t('noAnswers'),
        message: question.status === 'open' ? emptyMessage : undefined,
      }}
    />
  );
}
