import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Classified, deleteClassified, updateClassified } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostActions } from '@/features/post/PostActions';

import { cacheClassified } from './queries';

function openEditor(id: string): void {
  router.push(`/classifieds/${id}/edit`);
}

export function ClassifiedActions({
  ad,
  isFloating,
}: {
  ad: Classified;
  isFloating?: boolean;
}): ReactNode {
  const { t } = useTranslation('classified');
  const editAction = useEditAction(() => openEditor(ad.id));
  const deletion = useApiMutation({
    mutationFn: () => deleteClassified({ path: { id: ad.id } }),
    onSuccess() {
      navigateBack();
      showToast(t('owner.deleted'));
    },
  });
  const deleteAction = useDeleteAction({
    title: t('owner.deleteTitle'),
    message: t('owner.deleteMessage'),
    onConfirm: deletion.mutate,
  });
  return (
    <PostActions
      post={{ ...ad, type: 'classified' }}
      isFloating={isFloating}
      ownerActions={[editAction, deleteAction]}
    />
  );
}

export function OwnerButtons({ ad }: { ad: Classified }): ReactNode {
  const { t } = useTranslation('classified');
  const editAction = useEditAction(() => openEditor(ad.id));
  const nextStatus = ad.status === 'sold' ? 'active' : 'sold';
  const statusChange = useApiMutation({
    mutationFn: (status: typeof nextStatus) =>
      updateClassified({ path: { id: ad.id }, body: { status } }),
    onSuccess({ data }, status) {
      cacheClassified(data);
      showToast(t(`owner.statusChanged.${status}`));
    },
  });
  return (
    <Row gap={8} flexWrap="wrap">
      <Button variant="secondary" {...editAction} />
      <Button
        flexGrow={1}
        icon={nextStatus === 'sold' ? 'check' : 'refresh'}
        label={t(`owner.changeStatus.${nextStatus}`)}
        isLoading={statusChange.isPending}
        onPress={() => statusChange.mutate(nextStatus)}
      />
    </Row>
  );
}
