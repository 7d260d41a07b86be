import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../../../package-lock.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../..');

function introspectConfig(environment) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...environment },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

function evaluateConfig(environment) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  try {
    jest.isolateModules(() => jest.requireActual('../app.config'));
  } finally {
    replacedEnvironment.restore();
  }
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map((directory) => path.join(REPOSITORY_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g)])
    .map(([, name]) => name);
}

let config;

beforeAll(() => {
  config = introspectConfig({ PUBLIC_URL: 'https://club.example.com:443/' });
});

test('Android asks only for the permissions that the app uses', () => {
  const declarations = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test('iOS declares only location while in use and the photo library', () => {
  const keys = Object.keys(config._internal.modResults.ios.infoPlist);

  expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key)).sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS has no entitlements', () => {
  expect(config._internal.modResults.ios.entitlements).toEqual({});
});

test('apiUrl is the origin of PUBLIC_URL', () => {
  expect(config.extra.apiUrl).toBe('https://club.example.com');
});

test.each(['', 'club.example.com', 'http://club.example.com'])('a release build refuses PUBLIC_URL "%s"', (url) => {
  expect(() => evaluateConfig({ NODE_ENV: 'production', PUBLIC_URL: url })).toThrow(
    `PUBLIC_URL must be the server's https:// URL, got "${url}"`,
  );
});
