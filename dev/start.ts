/** `npm run dev`: prepares the database, then runs every process until Ctrl-C. */

import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import testLogins from '../packages/server/dev/seed/test_logins.json';
import { developmentPorts as ports } from './ports';
import { requireFreePorts } from './prerequisites';
import { buildPythonCommand, buildServerCommands, buildServerEnvironment, prepareDatabase } from './server';

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** The address at which a phone on the same network reaches this machine. */
function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function printAddresses(host: string): void {
  const logins = Object.entries(testLogins).map(([email, role]) => `  ${email.padEnd(22)}${role}`);
  console.log(`
Featherline
  Phone (Expo Go)       exp://${host}:${ports.expo}
  Browser preview       http://localhost:${ports.preview}
  Workspace             http://localhost:${ports.workspace}/workspace/
  API                   http://${host}:${ports.api}

Test logins (any other address makes a new account; codes are printed below)
${logins.join('\n')}
`);
}

async function main(): Promise<void> {
  const host = process.env.DEV_HOST ?? findNetworkAddress();
  const env = buildServerEnvironment(ports, host);
  const bindAddress = `${host === 'localhost' ? '127.0.0.1' : '0.0.0.0'}:${ports.api}`;

  await requireFreePorts(Object.values(ports));
  prepareDatabase(env);
  printAddresses(host);

  const commands = [
    ...buildServerCommands(env, `--bind ${bindAddress} --workers 1 --reload`),
    buildPythonCommand('simulator', 'dev.simulator', env),
    {
      name: 'workspace',
      // The app's web view opens the build that the API serves; a laptop uses Vite's server.
      command: `npm run -s build -- --logLevel warn && exec vite --port ${ports.workspace} --logLevel warn`,
      cwd: 'packages/workspace',
      env: { VITE_DEV_API_URL: `http://localhost:${ports.api}` },
    },
    {
      name: 'phone',
      command: `exec expo start packages/mobile --go --port ${ports.expo}`,
      env: { ...EXPO_ENVIRONMENT, PUBLIC_URL: env.PUBLIC_URL, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    { name: 'preview', command: `exec expo start packages/mobile/dev --port ${ports.preview}`, env: EXPO_ENVIRONMENT },
  ];
  await concurrently(commands, { prefixColors: ['auto'], padPrefix: true, killOthersOn: ['failure'] }).result.catch(
    () => process.exit(1),
  );
}

void main();
