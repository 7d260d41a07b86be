import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { TEST_DATA_DIRECTORY } from '../../dev/server';
import { createApiClient, guestApi } from './api';
import { consumeSignInCode } from './mailbox';

export const SEED_SESSIONS_PATH = path.join(TEST_DATA_DIRECTORY, 'seed-sessions.json');

export type TestUser = ReturnType<typeof buildTestUser>;

function buildTestUser({ token, user }) {
  return { ...user, token, api: createApiClient(token) };
}

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Adds a random suffix, so that a search finds only this test's record. */
export function generateName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export async function requestSession(email: string) {
  await guestApi.post('/auth/code', { email });
  return guestApi.post('/auth/verify', { email, code: await consumeSignInCode(email) });
}

export async function createUser(displayName: string, profile = {}) {
  const { token } = await requestSession(generateEmail());
  return buildTestUser({ token, user: await createApiClient(token).patch('/me', { displayName, ...profile }) });
}

/** A test login of the seed. Tests run in parallel, so they only read these users' data. */
export function getSeedUser(firstName: 'mina' | 'theo' | 'olivia') {
  return buildTestUser(JSON.parse(readFileSync(SEED_SESSIONS_PATH, 'utf8'))[`${firstName}@example.com`]);
}

/** Makes the app and the workspace start signed in as `user`. Call it before the page's first navigation. */
export async function storeSession(page: Page, user: TestUser) {
  await page.addInitScript((token) => {
    if (window.top !== window || localStorage.getItem('e2e.token') === token) return;
    for (const key of ['e2e.token', 'featherline.preview-token', 'featherline.workspace-token']) {
      localStorage.setItem(key, token);
    }
  }, user.token);
}

/** Completes the app's open sign-in screen; a new account also needs `displayName`. */
export async function completeSignIn(page: Page, email: string, displayName?: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Sign-in code').fill(await consumeSignInCode(email));

  if (displayName) {
    await page.getByLabel('Your name').fill(displayName);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
}
