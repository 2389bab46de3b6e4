import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptAnswer, type Answer, clearAcceptedAnswer } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';

import { storeQuestion } from './threadCache';

/** The asker's control that accepts an answer, or clears the acceptance. */
export function AcceptButton({
  answer,
  isAccepted,
}: {
  answer: Answer;
  isAccepted: boolean;
}): ReactNode {
  const { t } = useTranslation('question');
  const path = { id: answer.questionId };
  const accept = useApiMutation({
    mutationFn: (answerId: string) => acceptAnswer({ path, body: { answerId } }),
    onSuccess: ({ data }) => {
      storeQuestion(data);
      showToast(t('answer.acceptedToast'));
    },
  });
  const clear = useApiMutation({ mutationFn: () => clearAcceptedAnswer({ path }) });
  return (
    <Button
      isCompact
      variant="link"
      icon={isAccepted ? 'undo' : 'check-circle-outline'}
      label={isAccepted ? t('answer.unaccept') : t('answer.accept')}
      isLoading={accept.isPending || clear.isPending}
      onPress={() => (isAccepted ? clear.mutate() : accept.mutate(answer.id))}
      gap={4}
    />
  );
}
