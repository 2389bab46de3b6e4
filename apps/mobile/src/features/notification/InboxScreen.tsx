import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listNotifications, markAllNotificationsRead } from '@/api/generated';
import {
  countNotificationsOptions,
  listNotificationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { usePagedQuery } from '@/api/usePagedQuery';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { openAskForm } from '@/features/question/navigation';

import { NotificationCard } from './NotificationCard';
import { applyUnreadCount } from './queries';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notification');
  const hasUnread = Boolean(useQuery(countNotificationsOptions()).data?.unreadCount);
  const query = usePagedQuery({
    queryKey: listNotificationsQueryKey(),
    fetchPage: (cursor, signal) => listNotifications({ query: { cursor }, signal }),
  });
  const markAllRead = useApiMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: ({ data }) => applyUnreadCount(data),
    updatesCache: true,
  });
  return (
    <Screen
      title={t('title')}
      actions={
        <>
          {hasUnread && (
            <IconButton icon="check-all" label={t('markAllRead')} onPress={markAllRead.mutate} />
          )}
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => router.push('/profile/notifications')}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        emptyState={{
          icon: 'bell-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: {
            label: t('askQuestion'),
            variant: 'create',
            icon: 'plus',
            onPress: () => openAskForm(),
          },
        }}
      />
    </Screen>
  );
}
