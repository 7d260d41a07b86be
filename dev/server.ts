import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import defaultEnvironment from '../packages/server/dev/default_environment.json';
import type { Ports } from './ports';
import { exitWithMessage } from './prerequisites';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../packages/server');
export const TEST_DATA_DIRECTORY = path.join(SERVER_DIRECTORY, '.data/e2e');
const SECRET_KEY_PATH = path.join(SERVER_DIRECTORY, '.data/secret_key');

/** The development API listens on the local network, so each checkout signs its tokens with its own key. */
function getOrCreateSecretKey(): string {
  if (!existsSync(SECRET_KEY_PATH)) {
    mkdirSync(path.dirname(SECRET_KEY_PATH), { recursive: true });
    writeFileSync(SECRET_KEY_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SECRET_KEY_PATH, 'utf8');
}

export function buildServerEnvironment(ports: Ports, host: string) {
  const clientOrigins = [...new Set([host, 'localhost', '127.0.0.1'])].flatMap((clientHost) =>
    [ports.api, ports.preview, ports.workspace].map((port) => `http://${clientHost}:${port}`),
  );
  return {
    ...process.env,
    ...defaultEnvironment,
    DATABASE_URL: process.env.DATABASE_URL ?? defaultEnvironment.DATABASE_URL,
    REDIS_URL: process.env.REDIS_URL ?? defaultEnvironment.REDIS_URL,
    SECRET_KEY: getOrCreateSecretKey(),
    PUBLIC_URL: `http://${host}:${ports.api}`,
    CORS_ORIGINS: clientOrigins.join(','),
    MAIL_PORT: String(ports.mail),
  };
}

/** Creates, migrates and seeds the database, or exits with the cause. */
export function prepareDatabase(env: NodeJS.ProcessEnv, options: string[] = []): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/gunicorn'))) {
    exitWithMessage(
      'The server’s packages are missing. Run: python3 -m venv packages/server/.venv && ' +
        'packages/server/.venv/bin/pip install -r packages/server/requirements-dev.lock',
    );
  }

  const { status } = spawnSync('.venv/bin/python', ['-m', 'dev.prepare', ...options], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

export function buildPythonCommand(name: string, moduleCommand: string, env: NodeJS.ProcessEnv) {
  return { name, command: `exec .venv/bin/python -m ${moduleCommand}`, cwd: SERVER_DIRECTORY, env };
}

export function buildServerCommands(env: NodeJS.ProcessEnv, gunicornOptions: string) {
  const celeryCommand = 'celery --quiet --app featherline.worker';
  return [
    buildPythonCommand('api', `gunicorn featherline.wsgi:app --log-level warning ${gunicornOptions}`, env),
    buildPythonCommand('worker', `${celeryCommand} worker --pool threads --concurrency 4`, env),
    buildPythonCommand('beat', `${celeryCommand} beat --scheduler celery.beat.Scheduler`, env),
    buildPythonCommand('mail', 'dev.mail_catcher', env),
  ];
}
