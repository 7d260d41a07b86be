import { defineConfig } from '@playwright/test';
import which from 'which';

import { testPorts } from '../dev/ports';
import { API_URL, PREVIEW_URL } from './support/addresses';
import { VIEWPORTS } from './support/viewports';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const SCREENSHOT_VARIANTS = {
  'phone-light': { viewport: VIEWPORTS.phone, colorScheme: 'light' },
  'phone-dark': { viewport: VIEWPORTS.phone, colorScheme: 'dark' },
  'tablet-light': { viewport: VIEWPORTS.tabletPortrait, colorScheme: 'light' },
  'tablet-dark': { viewport: VIEWPORTS.tablet, colorScheme: 'dark' },
  'small-large-text': { viewport: VIEWPORTS.smallPhone, colorScheme: 'light', textScale: 2 },
};

const WORKSPACE_SCREENSHOT_VARIANTS = {
  'workspace-laptop-light': { viewport: VIEWPORTS.laptop, colorScheme: 'light' },
  'workspace-phone-dark': { viewport: VIEWPORTS.phone, colorScheme: 'dark' },
};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

function buildScreenshotProjects(variants, testDir) {
  return Object.entries(variants).map(([name, use]) => ({ name: `screenshots-${name}`, testDir, use }));
}

const serverOptions = {
  cwd: '..',
  timeout: 300_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
};

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: './test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    ...buildScreenshotProjects(SCREENSHOT_VARIANTS, './screenshots/app'),
    ...buildScreenshotProjects(WORKSPACE_SCREENSHOT_VARIANTS, './screenshots/workspace'),
  ],
  webServer: [
    { ...serverOptions, command: 'tsx dev/startTestServer.ts', url: `${API_URL}/health/ready` },
    {
      ...serverOptions,
      command: `sirv packages/mobile/dev/dist --single --dev --quiet --host 127.0.0.1 --port ${testPorts.preview}`,
      url: PREVIEW_URL,
    },
  ],
});
