import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.featherline';
const BRAND_COLOR = '#0F766E';

const config: ExpoConfig = {
  name: 'Featherline',
  slug: 'featherline',
  scheme: 'featherline',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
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
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.PUBLIC_URL, bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
};

export default config;
