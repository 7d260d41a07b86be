/** Runs the server for Playwright, on a freshly seeded database of its own. */

import { rmSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { testPorts } from './ports';
import { exitWithMessage } from './prerequisites';
import { buildServerCommands, buildServerEnvironment, prepareDatabase, TEST_DATA_DIRECTORY } from './server';

const REDIS_PATH = '/7';

const baseEnvironment = buildServerEnvironment(testPorts, 'localhost');
const databaseUrl = new URL(baseEnvironment.DATABASE_URL);
const redisUrl = new URL(baseEnvironment.REDIS_URL);
if (redisUrl.pathname === REDIS_PATH) exitWithMessage(`REDIS_URL must not end in ${REDIS_PATH}: the tests flush it.`);
databaseUrl.pathname += '_e2e';
redisUrl.pathname = REDIS_PATH;

const env = {
  ...baseEnvironment,
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
  MEDIA_DIRECTORY: path.join(TEST_DATA_DIRECTORY, 'media'),
  MAILBOX_DIRECTORY: path.join(TEST_DATA_DIRECTORY, 'mailbox'),
};

rmSync(TEST_DATA_DIRECTORY, { recursive: true, force: true });
prepareDatabase(env, ['--reset']);
concurrently(buildServerCommands(env, `--bind 127.0.0.1:${testPorts.api}`), { killOthersOn: ['failure'] }).result.catch(
  () => process.exit(1),
);
