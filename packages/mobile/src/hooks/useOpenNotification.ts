import { router, usePathname } from 'expo-router';

import { useMarkReadMutation } from '@/queries/notifications';
import type { PushSubject } from '@/services/pushService';

import { useIsOffline } from './useIsOffline';

/** Returns a function that opens a notification's subject and marks the notification as read. */
export function useOpenNotification() {
  const currentPath = usePathname();
  const isOffline = useIsOffline();
  const markRead = useMarkReadMutation();

  return function openNotification({ path, notificationId }: PushSubject): void {
    if (notificationId && !isOffline) markRead.mutate({ params: { path: { notificationId } } });
    if (path !== currentPath) router.push(path);
  };
}
