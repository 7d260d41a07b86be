import { existsSync, writeFileSync } from 'node:fs';

import testLogins from '../../packages/server/dev/seed/test_logins.json';
import { requestSession, SEED_SESSIONS_PATH } from './users';

/** Signs the test logins in once per server, since an address gets only five codes in 15 minutes. */
export default async function signInSeedUsers() {
  if (existsSync(SEED_SESSIONS_PATH)) return;

  const entries = await Promise.all(Object.keys(testLogins).map(async (email) => [email, await requestSession(email)]));
  writeFileSync(SEED_SESSIONS_PATH, JSON.stringify(Object.fromEntries(entries)));
}
