import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { exportMyData, type User } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { confirmAction } from '@/components/ActionSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useServices } from '@/services';
import { revokeSession } from '@/session/lifecycle';
import { useColors } from '@/theme/useColors';

function ExportRow(): ReactNode {
  const { t } = useTranslation('profile');
  const colors = useColors();
  const { fileSharing } = useServices();
  const { mutate, isPending } = useApiMutation({
    async mutationFn() {
      const { data } = await exportMyData();
      await fileSharing.shareTextFile({
        fileName: `rambla-${format(data.exportedAt, 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
    updatesCache: true,
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      label={t('export.title')}
      description={t('export.description')}
      onPress={() => {
        if (!isPending) mutate();
      }}
      trailing={isPending ? <ActivityIndicator color={colors.questionText} /> : undefined}
    />
  );
}

export function AccountGroup({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('profile');
  const services = useServices();

  function confirmSignOut(): void {
    confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('rows.signOut'),
      onConfirm: () => void revokeSession(services),
    });
  }

  return (
    <RowGroup title={t('groups.account')}>
      {!user.emailConfirmed && (
        <ListRow
          icon="email-alert-outline"
          tone="guide"
          label={t('confirmEmail.title')}
          description={t('confirmEmail.description')}
          onPress={() => router.push('/profile/confirm-email')}
        />
      )}
      {user.hasPassword && (
        <ListRow
          icon="lock-outline"
          label={t('password.change')}
          onPress={() => router.push('/profile/password')}
        />
      )}
      <ExportRow />
      <ListRow icon="logout" label={t('rows.signOut')} onPress={confirmSignOut} />
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        label={t('deletion.title')}
        onPress={() => router.push('/profile/delete')}
      />
    </RowGroup>
  );
}
