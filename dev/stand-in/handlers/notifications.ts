import type { AlertInput, NotificationCount, NotificationKind } from '@/api/generated';

import { type AccountRequest, buildPage, type Handlers } from '../operation';
import { publishEvent } from '../sockets';
import { type Post, store } from '../store';
import { listSummaries } from '../views';

function countUnread(userId: string): NotificationCount {
  return { unreadCount: store.notifications.findAll({ userId, isRead: false }).length };
}

function markRead(criteria: { userId: string; id?: string }): NotificationCount {
  for (const notification of store.notifications.findAll(criteria)) notification.isRead = true;
  return countUnread(criteria.userId);
}

/** `postId` is the post that the notification opens. */
export function notifyAuthor(post: Post, kind: NotificationKind, postId = post.id): void {
  const userId = post.authorId;
  if (!userId) return;
  store.notifications.insert({ userId, kind, postId, isRead: false });
  publishEvent(userId, 'NotificationEvent', {
    type: 'notifications.updated',
    ...countUnread(userId),
  });
}

export const notificationHandlers: Handlers = {
  listNotifications({ viewer, query }) {
    const items = store.notifications
      .findAll({ userId: viewer.id })
      .map((item) => ({ ...item, post: listSummaries([item.postId])[0] }));
    return buildPage(items, query);
  },
  countNotifications: ({ viewer }) => countUnread(viewer.id),
  markAllNotificationsRead: ({ viewer }) => markRead({ userId: viewer.id }),
  markNotificationRead: ({ viewer, id }) => markRead({ userId: viewer.id, id }),
  getNotificationSettings: ({ viewer }) => viewer.notificationSettings,
  updateNotificationSettings: ({ viewer, body }) =>
    Object.assign(viewer.notificationSettings, body),

  listAlerts: ({ viewer }) => ({ items: store.alerts.findAll({ userId: viewer.id }) }),
  createAlert: ({ viewer, body }: AccountRequest<AlertInput>) =>
    store.alerts.insert({ ...body, userId: viewer.id }),
  deleteAlert: ({ viewer, id }) => store.alerts.deleteAll({ userId: viewer.id, id }),
};
