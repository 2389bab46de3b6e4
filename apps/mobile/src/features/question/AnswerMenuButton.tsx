import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Answer, deleteAnswer } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { showToast } from '@/components/Toast';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostMenuButton } from '@/features/post/PostMenuButton';

import { evictAnswer } from './threadCache';

export function AnswerMenuButton({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('question');
  const deletion = useApiMutation({
    mutationFn: ({ id }: Answer) => deleteAnswer({ path: { id } }),
    onSuccess: (_, deletedAnswer) => {
      evictAnswer(deletedAnswer);
      showToast(t('answer.deletedToast'));
    },
  });
  const editAction = useEditAction(() => router.push(`/answers/${answer.id}/edit`));
  const deleteAction = useDeleteAction({
    title: t('answer.deleteTitle'),
    message: t('answer.deleteMessage'),
    onConfirm: () => deletion.mutate(answer),
  });
  return (
    <PostMenuButton
      post={{ ...answer, type: 'answer', parentId: answer.questionId, title: answer.body }}
      ownerActions={[editAction, deleteAction]}
    />
  );
}
