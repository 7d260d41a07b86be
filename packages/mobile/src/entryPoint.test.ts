import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://club.example.com', bugsnag: { apiKey: 'test-key' } } },
}));
jest.mock('./services/native/NativeDateTimePicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-notifications', () => ({}));
// Jest has no `require.context`.
jest.mock('./createApp', () => ({ createApp: jest.requireActual('./initializeApp').initializeApp }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

beforeAll(() => {
  jest.requireActual('../index');
});

test('the reachability probe is disabled before Bugsnag subscribes to NetInfo', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder.at(-1)).toBeLessThan(Bugsnag.start.mock.invocationCallOrder[0]);
});

test('the network state is read again when the app returns to the foreground', () => {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
