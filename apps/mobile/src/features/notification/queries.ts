import type { NotificationCount } from '@/api/generated';
import {
  countNotificationsQueryKey,
  listNotificationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { refetchLiveQuery, updateLiveQuery } from '@/api/socket/liveQueries';

/** Caches the `unreadCount` from the server and refetches the inbox. */
export function applyUnreadCount({ unreadCount }: NotificationCount): void {
  updateLiveQuery<NotificationCount>(countNotificationsQueryKey(), () => ({ unreadCount }));
  void refetchLiveQuery(listNotificationsQueryKey());
}
