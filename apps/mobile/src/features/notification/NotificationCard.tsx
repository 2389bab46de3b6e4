import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { markNotificationRead, type Notification, type PostSummary } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { TouchableCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/features/photo/Photo';
import { buildPostPath } from '@/features/post/postTypes';
import { useSummaryPrice, useSummaryTitle } from '@/features/post/summaryText';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { kindStyles } from './kinds';
import { applyUnreadCount } from './queries';

const THUMBNAIL_SIZE = 48;

function CardContent({
  notification,
  subject,
}: {
  notification: Notification;
  subject?: string;
}): ReactNode {
  const { t } = useTranslation(['notification', 'common']);
  const language = useLanguage();
  const { id, kind, post, isRead } = notification;
  const heading = t(`kinds.${kind}.heading`, {
    name: post?.author?.displayName ?? t('common:formerMember'),
  });
  const age = formatAge(notification.createdAt, language);
  // Opening works offline too; the notification then stays unread.
  const markRead = useMutation({
    mutationFn: () => markNotificationRead({ path: { id } }),
    onSuccess: ({ data }) => applyUnreadCount(data),
  });

  function openTarget(): void {
    if (!isRead) {
      markRead.mutate();
      // A cached copy of the target predates the change.
      void queryClient.invalidateQueries({ refetchType: 'none' });
    }
    router.push(post && kind !== 'queue_item_added' ? buildPostPath(post) : '/moderation');
  }

  return (
    <TouchableCard
      label={[!isRead && t('unread'), heading, subject, age].filter(Boolean).join(', ')}
      onPress={openTarget}
      flexDirection="row"
      gap={12}
      padding={14}
    >
      {post?.photoKey ? (
        <Photo
          {...kindStyles[kind]}
          photoKey={post.photoKey}
          size="thumbnail"
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          borderRadius="control"
        />
      ) : (
        <IconTile {...kindStyles[kind]} size={THUMBNAIL_SIZE} />
      )}
      <Column flex={1} gap={2}>
        <Text weight={isRead ? 'regular' : 'bold'}>{heading}</Text>
        {subject ? (
          <Text color="textMuted" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {age}
        </Text>
      </Column>
      {!isRead && (
        <Column
          width={10}
          height={10}
          marginTop={6}
          borderRadius="pill"
          backgroundColor="createFill"
        />
      )}
    </TouchableCard>
  );
}

function PostCardContent({
  notification,
  post,
}: {
  notification: Notification;
  post: PostSummary;
}): ReactNode {
  const subject = [useSummaryTitle(post), useSummaryPrice(post)].filter(Boolean).join(' · ');
  return <CardContent notification={notification} subject={subject} />;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  return notification.post ? (
    <PostCardContent notification={notification} post={notification.post} />
  ) : (
    <CardContent notification={notification} />
  );
});
