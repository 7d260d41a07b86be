import type { UserResponse } from '@featherline/shared';
import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { initializeApp } from '@/initializeApp';
import type { Services } from '@/services/types';

import { createFakeServices } from './fakeServices';
import { serveRoute } from './memoryServer';

/** Starts the whole app at `path`, as a guest or as `user`, and returns its fake services. */
export async function renderApp(path: string, options: { user?: UserResponse; services?: Partial<Services> } = {}) {
  const services = { ...createFakeServices(options.user ? 'stored-token' : null), ...options.services };
  if (options.user) serveRoute('get', '/me', options.user);

  initializeApp(services);
  render(<ExpoRoot context={getMockContext('src/app')} location={path} />);
  await act(async () => jest.advanceTimersByTime(0));
  return services;
}

export async function setNetworkConnected(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({ isConnected }));
}
