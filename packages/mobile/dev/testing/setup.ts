import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/queries/queryClient';

import { memoryServer } from './memoryServer';

// Lets each zustand store be reset between tests, as zustand's testing guide describes.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  const createStore = (initializer) => {
    stores.push(zustand.create(initializer));
    return stores.at(-1);
  };
  return { ...zustand, stores, create: (initializer) => (initializer ? createStore(initializer) : createStore) };
});

configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction(act);

beforeAll(() => memoryServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

afterEach(async () => {
  cleanup();
  queryClient.clear();
  memoryServer.resetHandlers();
  onlineManager.setOnline(true);
  for (const store of jest.requireMock('zustand').stores) store.setState(store.getInitialState(), true);
  await jest.runOnlyPendingTimersAsync();
  await AsyncStorage.clear();
});

afterAll(() => memoryServer.close());
