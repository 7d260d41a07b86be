import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushHandler, PushMessage, PushService, Reminder } from '../pushService';

const PROMPTED_KEY = 'featherline.notification-permission-prompted';
const CHANNEL_NAMES = { updates: 'Court calls and updates', reminders: 'Match and session reminders' };

/** Uses local notifications only: no push token is requested and no vendor is contacted. */
export function createNativePushService(): PushService {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Serialises the operations, so that `unregister` also cancels reminders that are still being scheduled. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    register: (options) => enqueueOperation(() => registerNotifications(options?.shouldPrompt ?? true)),
    onReceive: addNotificationListeners,
    unregister: () => enqueueOperation(unregisterNotifications),
    showMessage: (message) => enqueueOperation(() => scheduleMessage(message, { channelId: 'updates' })),
    replaceReminders: (reminders) => enqueueOperation(() => replaceReminders(reminders)),
  };
}

async function registerNotifications(shouldPrompt: boolean): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  // Android reports `denied` both before the first prompt and after a refusal, so the prompt is recorded here.
  if (!granted && (!shouldPrompt || (await AsyncStorage.getItem(PROMPTED_KEY)))) return false;

  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android') await createChannels();
  if (!granted && !(await promptForPermission())) return false;

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return true;
}

async function createChannels(): Promise<void> {
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function promptForPermission(): Promise<boolean> {
  const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  return granted;
}

async function unregisterNotifications(): Promise<void> {
  Notifications.setNotificationHandler(null);
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

async function scheduleMessage(
  { title, body, ...subject }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({ content: { title, body, sound: true, data: subject }, trigger });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { deliverAtMs, ...message } of reminders) {
    if (deliverAtMs <= Date.now()) continue;
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await scheduleMessage(message, { type, date: deliverAtMs, channelId: 'reminders' });
  }
}

function addNotificationListeners(handler: PushHandler): () => void {
  let lastTappedId: string | undefined;

  function callHandler({ request }: Notifications.Notification, action: 'delivered' | 'tapped'): void {
    const { path, notificationId } = request.content.data ?? {};
    if (typeof path !== 'string') return;
    handler({ path, ...(typeof notificationId === 'string' && { notificationId }) }, action);
  }

  function handleTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    if (notification.request.identifier === lastTappedId) return;
    lastTappedId = notification.request.identifier;
    callHandler(notification, 'tapped');
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => callHandler(notification, 'delivered')),
    Notifications.addNotificationResponseReceivedListener(handleTap),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}
