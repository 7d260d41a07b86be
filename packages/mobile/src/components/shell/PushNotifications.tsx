import { ApiError, useSocketEvent } from '@featherline/shared';
import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useOpenNotification } from '@/hooks/useOpenNotification';
import { fetchNotification, refetchInbox } from '@/queries/notifications';
import { useMatchRemindersQuery, useSessionRemindersQuery } from '@/queries/reminders';
import type { PushHandler } from '@/services/pushService';
import { getServices, reportError } from '@/services/registry';
import { useIsSignedIn } from '@/store/auth';
import { registerPush, unregisterPush, usePushStore } from '@/store/push';
import { getNotificationPath } from '@/utils/notificationPaths';

/** Connects the `PushService` to the session, the socket and the router. Renders nothing. */
export function PushNotifications() {
  const isSignedIn = useIsSignedIn();
  const isRegistered = usePushStore((state) => state.isRegistered);
  const openNotification = useOpenNotification();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const handlePush = useEffectEvent<PushHandler>((subject, action) => {
    if (action === 'delivered') return refetchInbox();
    dismissSheets();
    openNotification(subject);
  });

  useEffect(() => {
    if (!isSignedIn) return unregisterPush();

    registerPush({ shouldPrompt: false });
    // The permission can change in the system's settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') registerPush({ shouldPrompt: false });
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  useEffect(() => getServices().pushService.onReceive((subject, action) => handlePush(subject, action)), []);
  useSocketEvent('notification:new', refetchInbox);

  return isSignedIn && isRegistered && <LocalNotifications />;
}

function LocalNotifications() {
  const matchReminders = useMatchRemindersQuery().data;
  const sessionReminders = useSessionRemindersQuery().data;

  useEffect(() => {
    // Until both lists have loaded, the reminders that are already scheduled stay.
    if (!matchReminders || !sessionReminders) return;
    getServices()
      .pushService.replaceReminders([...matchReminders, ...sessionReminders])
      .catch(reportError);
  }, [matchReminders, sessionReminders]);

  useSocketEvent('notification:new', ({ notificationId }) => showNotification(notificationId));
  return null;
}

async function showNotification(notificationId: string): Promise<void> {
  try {
    const notification = await fetchNotification(notificationId);
    const { title, body } = notification;
    await getServices().pushService.showMessage({
      title,
      body,
      notificationId,
      path: getNotificationPath(notification),
    });
  } catch (error) {
    // The API client reports its own failures. A 404 means that the notification was withdrawn, as with an undone call.
    if (!(error instanceof ApiError)) reportError(error);
  }
}
