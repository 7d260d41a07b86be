import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BRAND_COLOR = '#0F766E';

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Declared by ShortcutBadger, which expo-notifications calls only to set a count on the app's icon. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The native builds evaluate this file, so a bad `PUBLIC_URL` fails the build instead of the installed app. */
function readApiOrigin(): string {
  const publicUrl = process.env.PUBLIC_URL ?? '';
  // Release builds block cleartext traffic.
  const schemes = process.env.NODE_ENV === 'production' ? ['https://'] : ['https://', 'http://'];
  if (!URL.canParse(publicUrl) || !schemes.some((scheme) => publicUrl.startsWith(scheme))) {
    throw new Error(`PUBLIC_URL must be the server's ${schemes.join(' or ')} URL, got "${publicUrl}"`);
  }
  return new URL(publicUrl).origin;
}

/** expo-notifications always adds this entitlement, which local notifications do not need. */
function removePushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

const applicationId = process.env.APPLICATION_ID || 'app.featherline';
const buildNumber = process.env.BUILD_NUMBER || '1';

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
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // A backup would hold the offline cache, which includes the user's profile.
    allowBackup: false,
    // Without it, Android 12 and later may delay a reminder.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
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
    apiUrl: readApiOrigin(),
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
  },
};

export default removePushEntitlement(config);
