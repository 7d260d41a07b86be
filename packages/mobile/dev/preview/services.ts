import { createSocket } from '@featherline/shared';

import type { Services } from '@/services/types';
import { showToast } from '@/store/toast';

import { FakePushService } from '../FakePushService';
import { previewLocation } from './location';
import { previewPhotoPicker } from './photoPicker';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewPinMap } from './PreviewPinMap';
import { PreviewWebView } from './PreviewWebView';

const TOKEN_KEY = 'featherline.preview-token';

// See the port layout in the repository's `dev/ports.ts`.
const API_PORT_OFFSET = -2;

/** Browser stand-ins for the device. The preview talks to the real development server. */
export function createPreviewServices(): Services {
  // Global, so that the console and the end-to-end tests can script it.
  const pushService = new FakePushService();
  Object.assign(globalThis, { pushService });

  return {
    apiUrl: `http://${location.hostname}:${Number(location.port) + API_PORT_OFFSET}`,
    createSocket,
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    crashReporter: { reportError: (error) => console.warn('Crash report:', error) },
    location: previewLocation,
    pushService,
    photoPicker: previewPhotoPicker,
    async shareLink({ url }) {
      await navigator.clipboard.writeText(url);
      showToast('Link copied');
    },
    WebView: PreviewWebView,
    DateTimePicker: PreviewDateTimePicker,
    PinMap: PreviewPinMap,
  };
}
