import type { NotificationCount } from '@/api/generated';
import {
  countNotificationsQueryKey,
  listNotificationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { refetchLiveQuery, updateLiveQuery } from '@/api/socket/liveQueries';

/** Shows a count from the server on the bell, and brings the inbox in line with it. */
export function applyUnreadCount({ unreadCount }: NotificationCount): void {
  updateLiveQuery<NotificationCount>(countNotificationsQueryKey(), () => ({ unreadCount }));
  void refetchLiveQuery(listNotificationsQueryKey());
}
