import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { TEST_DATA_DIRECTORY } from '../../dev/server';

/** Waits for the mail catcher to receive a sign-in code for `email`, and removes the message. */
export async function consumeSignInCode(email: string) {
  const messagePath = path.join(TEST_DATA_DIRECTORY, 'mailbox', `${encodeURIComponent(email)}.txt`);
  const readCode = () => existsSync(messagePath) && /code is (\d{6})/.exec(readFileSync(messagePath, 'utf8'))?.[1];

  await expect.poll(readCode, { intervals: [50], timeout: 60_000 }).toBeTruthy();
  const code = readCode();
  rmSync(messagePath);
  return code;
}
