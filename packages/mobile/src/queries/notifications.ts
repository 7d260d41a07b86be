import { api, CURSOR_PAGINATION, type NotificationResponse } from '@featherline/shared';

import { queryClient, refetchPaths } from './queryClient';

const READ_OPTIONS = { meta: { skipInvalidation: true }, onSuccess: refetchInbox };

export function refetchInbox(): Promise<void> {
  return refetchPaths(['/me/notifications', '/me/notifications/unread-count']);
}

export function fetchNotification(notificationId: string): Promise<NotificationResponse> {
  return queryClient.fetchQuery(
    api.queryOptions(
      'get',
      '/me/notifications/{notificationId}',
      { params: { path: { notificationId } } },
      { gcTime: 0, meta: { skipPersistence: true } },
    ),
  );
}

export function useNotificationsQuery() {
  return api.useInfiniteQuery('get', '/me/notifications', {}, CURSOR_PAGINATION);
}

export function useUnreadCount(): number {
  return api.useQuery('get', '/me/notifications/unread-count').data?.unreadCount ?? 0;
}

export function useMarkReadMutation() {
  return api.useMutation('post', '/me/notifications/{notificationId}/read', READ_OPTIONS);
}

export function useMarkAllReadMutation() {
  return api.useMutation('post', '/me/notifications/read', READ_OPTIONS);
}
