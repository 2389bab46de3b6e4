import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  deleteListing,
  type Listing,
  type ListingStatusInput,
  updateListing,
} from '@/api/generated';
import { getListingQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useApiMutation } from '@/api/useApiMutation';
import type { MenuAction } from '@/components/ActionSheet';
import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';

interface OwnerActions {
  edit: MenuAction;
  /** Marks the listing rented or sold, or relists it. A draft has neither. */
  changeStatus: MenuAction | undefined;
  remove: MenuAction;
  isChangingStatus: boolean;
}

export function useOwnerActions({ id, status, dealType = 'rent' }: Listing): OwnerActions {
  const { t } = useTranslation('listing');
  const statusChange = useApiMutation({
    mutationFn: (newStatus: ListingStatusInput) =>
      updateListing({ path: { id }, body: { status: newStatus } }),
    onSuccess: ({ data }) => queryClient.setQueryData(getListingQueryKey({ path: { id } }), data),
  });
  const deletion = useApiMutation({
    mutationFn: () => deleteListing({ path: { id } }),
    onSuccess: () => {
      showToast(t('owner.deleted'), 'check');
      navigateBack();
    },
  });

  const changeStatus: MenuAction =
    status === 'rented_sold'
      ? { icon: 'refresh', label: t('owner.relist'), onPress: () => statusChange.mutate('active') }
      : {
          icon: 'check',
          label: t(`owner.markUnavailable.${dealType}`),
          onPress: () => statusChange.mutate('rented_sold'),
        };

  return {
    edit: useEditAction(() => router.push(`/listings/${id}/edit`)),
    changeStatus: status === 'draft' ? undefined : changeStatus,
    remove: useDeleteAction({
      title: t('owner.deleteTitle'),
      message: t('owner.deleteMessage'),
      onConfirm: () => deletion.mutate(),
    }),
    isChangingStatus: statusChange.isPending,
  };
}
