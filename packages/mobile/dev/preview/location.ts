import type { Coordinates, LocationService } from '@/services/types';

const PERMISSION_KEY = 'featherline.preview-location-permission';

/** Central Bristol, among the sample sessions. */
export const PREVIEW_COORDINATES: Coordinates = { lat: 51.4545, lng: -2.5879 };

/** Grants permission at the first prompt, and returns a fixed position. */
export const previewLocation: LocationService = {
  async getCoordinates({ shouldPrompt }) {
    if (shouldPrompt) sessionStorage.setItem(PERMISSION_KEY, 'granted');
    return sessionStorage.getItem(PERMISSION_KEY) ? PREVIEW_COORDINATES : null;
  },
};
