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
    apiUrl: readApiUrl(),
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

function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing: set PUBLIC_URL when building the app');
  return apiUrl.replace(/\/$/, '');
}
