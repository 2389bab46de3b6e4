import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteGuide,
  type Guide,
  type GuideInputStatus,
  markGuideReviewed,
  updateGuide,
} from '@/api/generated';
import { type ApiMutation, useApiMutation } from '@/api/useApiMutation';
import type { MenuAction } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostActions } from '@/features/post/PostActions';

function openEditor(id: string): void {
  router.push(`/guides/${id}/edit`);
}

function useStatusChange(id: string): ApiMutation<GuideInputStatus> {
  const { t } = useTranslation('guide');
  return useApiMutation({
    mutationFn: (status: GuideInputStatus) => updateGuide({ path: { id }, body: { status } }),
    onSuccess: (_, status) => showToast(t(`editor.savedAs.${status}`)),
  });
}

/** The top bar's controls. `PostActions` lists the editing actions for moderators only. */
export function GuideActions({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guide');
  const path = { id: guide.id };
  const statusChange = useStatusChange(guide.id);
  const review = useApiMutation({
    mutationFn: () => markGuideReviewed({ path }),
    onSuccess: () => showToast(t('editor.markedReviewed')),
  });
  const deletion = useApiMutation({
    mutationFn: () => deleteGuide({ path }),
    onSuccess: navigateBack,
  });
  const statusAction: MenuAction =
    guide.status === 'draft'
      ? {
          label: t('editor.publish'),
          icon: 'publish',
          onPress: () => statusChange.mutate('published'),
        }
      : {
          label: t('editor.unpublish'),
          icon: 'publish-off',
          onPress: () => statusChange.mutate('draft'),
        };
  const editAction = useEditAction(() => openEditor(guide.id));
  const deleteAction = useDeleteAction({
    title: t('editor.deleteTitle'),
    message: t('editor.deleteMessage'),
    onConfirm: deletion.mutate,
  });
  return (
    <PostActions
      post={{ ...guide, type: 'guide' }}
      ownerActions={[
        editAction,
        {
          label: t('editor.markReviewed'),
          icon: 'check-decagram-outline',
          onPress: () => review.mutate(),
        },
        statusAction,
        deleteAction,
      ]}
    />
  );
}

export function DraftFooter({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['guide', 'common']);
  const statusChange = useStatusChange(id);
  return (
    <Row gap={8} flexWrap="wrap">
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('common:actions.edit')}
        onPress={() => openEditor(id)}
      />
      <Button
        label={t('editor.publish')}
        isLoading={statusChange.isPending}
        onPress={() => statusChange.mutate('published')}
        flexGrow={1}
      />
    </Row>
  );
}
