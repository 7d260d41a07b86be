const TRANSFORMED_PACKAGES = [
  '@featherline',
  '@formatjs',
  '@gorhom',
  '@open-draft',
  '@shopify',
  'circle-flags',
  'openapi-msw',
  'react-error-boundary',
  'rettime',
  'until-async',
];

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/dev/testing/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@testing$': '<rootDir>/dev/testing' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

process.env.TZ = 'Europe/London';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 120_000 };
