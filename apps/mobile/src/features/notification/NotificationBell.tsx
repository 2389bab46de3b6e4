import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countNotificationsOptions,
  countNotificationsQueryKey,
  listNotificationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { refetchLiveQuery } from '@/api/socket/liveQueries';
import { useSocketSubscription } from '@/api/socket/useSocketSubscription';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { requireAccount } from '@/session/requireAccount';
import { useIsSignedIn } from '@/session/store';

import { applyUnreadCount } from './queries';

const MAX_DISPLAYED_COUNT = 99;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notification');
  const isSignedIn = useIsSignedIn();
  const unreadCount =
    useQuery({ ...countNotificationsOptions(), enabled: isSignedIn }).data?.unreadCount ?? 0;
  useSocketSubscription({
    enabled: isSignedIn,
    onEvent(event) {
      if (event.type === 'notifications.updated') applyUnreadCount(event);
    },
    onSubscribed() {
      void refetchLiveQuery(countNotificationsQueryKey());
      void refetchLiveQuery(listNotificationsQueryKey());
    },
  });
  return (
    <IconButton
      icon="bell-outline"
      color="onHeader"
      label={unreadCount > 0 ? t('bell', { count: unreadCount }) : t('title')}
      onPress={() => requireAccount('continue', () => router.push('/notifications'))}
    >
      {unreadCount > 0 && (
        <Column
          position="absolute"
          top={5}
          right={3}
          minWidth={18}
          paddingHorizontal={4}
          paddingVertical={1}
          alignItems="center"
          borderRadius="pill"
          backgroundColor="accent"
        >
          <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </Column>
      )}
    </IconButton>
  );
}
