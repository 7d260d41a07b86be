import { View } from 'react-native';

import type { Services } from '@/services/types';

import { createFakeSocket } from './fakeSocket';
import { API_URL } from './memoryServer';

export function createFakeServices(initialToken: string | null): Services {
  let storedToken = initialToken;
  return {
    apiUrl: API_URL,
    createSocket: createFakeSocket,
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    crashReporter: { reportError: jest.fn() },
    photoPicker: { pickPhotos: jest.fn(async () => [{ uri: 'file:///photo.jpg', file: new Blob(['photo']) }]) },
    shareLink: jest.fn().mockResolvedValue(undefined),
    WebView: (props) => <View aria-label={props.title} {...props} />,
    DateTimePicker: (props) => <View aria-label={props.label} {...props} />,
  };
}
