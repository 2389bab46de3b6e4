import { useTranslation } from 'react-i18next';

import { confirmAction, type MenuAction } from '@/components/ActionSheet';

interface DeleteConfirmation {
  title: string;
  message: string;
  onConfirm(): void;
}

export function useEditAction(onPress: () => void): MenuAction {
  const { t } = useTranslation();
  return { label: t('actions.edit'), icon: 'pencil-outline', onPress };
}

export function useDeleteAction(confirmation: DeleteConfirmation): MenuAction {
  const { t } = useTranslation();
  const label = t('actions.delete');
  return {
    label,
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => confirmAction({ ...confirmation, confirmLabel: label }),
  };
}
