import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildReminder = (delayMs) => ({ title: 'Title', body: 'Body', path: '/me', deliverAtMs: Date.now() + delayMs });

beforeEach(() => jest.clearAllMocks());

test('register creates the channels on Android only', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await createNativePushService().register();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['updates', 'reminders'] : []);
});

test('register prompts once, even for concurrent calls', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const pushService = createNativePushService();

  const results = await Promise.all([pushService.register(), pushService.register()]);

  expect(results).toEqual([false, false]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('register does not prompt when shouldPrompt is false', async () => {
  await createNativePushService().register({ shouldPrompt: false });

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('replaceReminders skips a reminder that is already due', async () => {
  await createNativePushService().replaceReminders([buildReminder(-1000), buildReminder(1000)]);

  const triggers = Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger);
  expect(triggers).toEqual([{ type: 'date', date: Date.now() + 1000, channelId: 'reminders' }]);
});

test('unregister cancels reminders that were still being scheduled', async () => {
  const pushService = createNativePushService();

  await Promise.all([pushService.replaceReminders([buildReminder(1000)]), pushService.unregister()]);

  expect(Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    Notifications.scheduleNotificationAsync.mock.invocationCallOrder.at(-1),
  );
});

test('onReceive reports the tap that launched the app once', () => {
  const response = { notification: { request: { identifier: 'request-1', content: { data: { path: '/me' } } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const handler = jest.fn();

  createNativePushService().onReceive(handler);
  const [responseListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  responseListener(response);

  expect(handler.mock.calls).toEqual([[{ path: '/me' }, 'tapped']]);
});
