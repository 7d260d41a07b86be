import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.featherline';
const BRAND_COLOR = '#0F766E';

// Optional: an Android build without it has no maps.
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Featherline',
  slug: 'featherline',
  scheme: 'featherline',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    // Without it, Android 12 and later may delay a reminder.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Featherline uses the photos you choose for your profile, your club and session reports.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Featherline uses your approximate location to show the closest sessions first.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    apiUrl: process.env.PUBLIC_URL,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
  },
};

export default config;
