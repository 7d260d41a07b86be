import { Pressable, View } from 'react-native';

import type { PinMapProps, Services } from '@/services/types';

import { FakePushService } from '../FakePushService';
import { createFakeSocket } from './fakeSocket';
import { API_URL } from './memoryServer';

function FakePinMap({ pins, onPinPress, ...props }: PinMapProps) {
  return (
    <View aria-label="Map" {...props}>
      {pins.map((pin) => (
        <Pressable key={pin.id} role="button" aria-label={pin.title} onPress={() => onPinPress?.(pin.id)} />
      ))}
    </View>
  );
}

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
    location: { getCoordinates: jest.fn().mockResolvedValue(null) },
    pushService: new FakePushService(),
    photoPicker: { pickPhotos: jest.fn(async () => [{ uri: 'file:///photo.jpg', file: new Blob(['photo']) }]) },
    shareLink: jest.fn().mockResolvedValue(undefined),
    WebView: (props) => <View aria-label={props.title} {...props} />,
    DateTimePicker: (props) => <View aria-label={props.label} {...props} />,
    PinMap: FakePinMap,
  };
}
