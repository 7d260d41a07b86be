import { createSocket } from '@featherline/shared';
import Constants from 'expo-constants';

import type { Services } from '../types';
import { createCrashReporter } from './crashReporter';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { isMapAvailable, NativePinMap } from './NativePinMap';
import { NativeWebView } from './NativeWebView';
import { nativePhotoPicker } from './photoPicker';
import { createNativePushService } from './pushService';
import { shareLink } from './shareLink';
import { secureTokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  return {
    apiUrl: Constants.expoConfig?.extra?.apiUrl,
    createSocket,
    tokenStorage: secureTokenStorage,
    crashReporter: createCrashReporter(),
    location: nativeLocation,
    pushService: createNativePushService(),
    photoPicker: nativePhotoPicker,
    shareLink,
    WebView: NativeWebView,
    DateTimePicker: NativeDateTimePicker,
    PinMap: isMapAvailable() ? NativePinMap : null,
  };
}
