import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deleteEvent, type Event, type EventLifecycleStatus, updateEvent } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { confirmAction, type MenuAction } from '@/components/ActionSheet';
import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { useCurrentMinute } from '@/format/useCurrentMinute';

import { hasEnded } from './schedule';

export function useOrganizerActions(event: Event): MenuAction[] {
  const { t } = useTranslation('event');
  const isUpcoming = !hasEnded(event, useCurrentMinute());
  const path = { id: event.id };
  const statusChange = useApiMutation({
    mutationFn: (status: EventLifecycleStatus) => updateEvent({ path, body: { status } }),
  });
  const deletion = useApiMutation({
    mutationFn: () => deleteEvent({ path }),
    onSuccess: () => {
      showToast(t('delete.done'));
      navigateBack();
    },
  });

  const editAction = useEditAction(() => router.push(`/events/${event.id}/edit`));
  const deleteAction = useDeleteAction({
    title: t('delete.title'),
    message: t('delete.message'),
    onConfirm: () => deletion.mutate(),
  });
  const cancelAction: MenuAction = {
    label: t('cancel.action'),
    icon: 'calendar-remove-outline',
    onPress: () =>
      confirmAction({
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.action'),
        dismissLabel: t('cancel.keep'),
        onConfirm: () => statusChange.mutate('cancelled'),
      }),
  };
  const reinstateAction: MenuAction = {
    label: t('cancel.undo'),
    icon: 'calendar-refresh-outline',
    onPress: () => statusChange.mutate('active'),
  };

  return [
    editAction,
    ...(isUpcoming && event.status === 'active' ? [cancelAction] : []),
    ...(isUpcoming && event.status === 'cancelled' ? [reinstateAction] : []),
    deleteAction,
  ];
}
