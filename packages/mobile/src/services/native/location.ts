import * as Location from 'expo-location';

import type { LocationService } from '../types';

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

export const nativeLocation: LocationService = {
  async getCoordinates({ shouldPrompt }) {
    const permission = shouldPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return null;

    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: shouldPrompt,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
