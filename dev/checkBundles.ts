/** Fails when an exported phone bundle is too large, or contains development or browser code. */

import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage } from './prerequisites';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../packages/mobile/dist/_expo/static/js');
const MAX_BUNDLE_BYTES = 8_000_000;
const FORBIDDEN_SOURCE_PATTERN = /packages\/mobile\/dev\/|\.test\.tsx?$|node_modules\/(msw|react-native-web)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileNames = readdirSync(directory);
  const sources: string[] = fileNames
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);

  if (!sources.some((source) => source.includes('packages/mobile/src/'))) {
    exitWithMessage(`The ${platform} source map lists no file of packages/mobile/src.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) exitWithMessage(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`);

  const byteCount = fileNames
    .filter((fileName) => fileName.endsWith('.hbc'))
    .reduce((total, fileName) => total + statSync(path.join(directory, fileName)).size, 0);
  if (byteCount > MAX_BUNDLE_BYTES) {
    exitWithMessage(`The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  console.log(`The ${platform} bundle has ${byteCount} bytes, ${sources.length} modules and no development code.`);
}
