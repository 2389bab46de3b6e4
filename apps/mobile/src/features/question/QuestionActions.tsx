import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteQuestion, type Question } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostActions } from '@/features/post/PostActions';

export function QuestionActions({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation('question');
  const { id, answerCount } = question;
  const deletion = useApiMutation({
    mutationFn: () => deleteQuestion({ path: { id } }),
    onSuccess: () => {
      navigateBack();
      showToast(t('thread.deletedToast'));
    },
  });
  const editAction = useEditAction(() => router.push(`/questions/${id}/edit`));
  const deleteAction = useDeleteAction({
    title: t('thread.deleteTitle'),
    message:
      answerCount > 0
        ? t('thread.deleteWithAnswersMessage', { count: answerCount })
        : t('thread.deleteMessage'),
    onConfirm: deletion.mutate,
  });
  return (
    <PostActions
      post={{ ...question, type: 'question' }}
      ownerActions={[editAction, deleteAction]}
    />
  );
}
