import type { SocketFactory } from '@featherline/shared';
import type { ComponentType } from 'react';

import type { PushService } from './pushService';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface WebViewProps {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Shown and edited in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService {
  /** Returns null without permission or a position. The system asks for permission only if `shouldPrompt` is set. */
  getCoordinates(options: { shouldPrompt: boolean }): Promise<Coordinates | null>;
}

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface PinMapProps {
  /** The map opens around the first pin, and stays there when `pins` changes. */
  pins: MapPin[];
  /** Where the map opens when it has no pins. */
  fallbackCenter?: Coordinates | null;
  isInteractive?: boolean;
  onPinPress?: (pinId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}

export interface PickedPhoto {
  /** A local address for the preview. */
  uri: string;
  file: Blob;
}

export interface PhotoPicker {
  /** Returns resized JPEG photos, or none when the user cancels. */
  pickPhotos(options: { maxCount: number; isSquare?: boolean }): Promise<PickedPhoto[]>;
}

/** Everything that the app needs from the device. Each entry point passes its own set to `createApp`. */
export interface Services {
  apiUrl: string;
  createSocket: SocketFactory;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  location: LocationService;
  pushService: PushService;
  photoPicker: PhotoPicker;
  shareLink(link: { title: string; url: string }): Promise<void>;
  WebView: ComponentType<WebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when this build cannot show maps. */
  PinMap: ComponentType<PinMapProps> | null;
}
