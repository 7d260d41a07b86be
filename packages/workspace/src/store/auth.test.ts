import { configureApi } from '@featherline/shared';
import { beforeEach, expect, test, vi } from 'vitest';

import { endSession, redeemHandoffCode, startSession, useAuthStore } from './auth';

function stubResponse(body, status = 200) {
  vi.stubGlobal('fetch', async () => Response.json(body, { status }));
}

beforeEach(() => {
  configureApi({ baseUrl: 'http://localhost', getToken: () => null, onUnauthorized: endSession });
  startSession('previous-token');
  location.hash = '#handoff=code';
});

test('a handoff code replaces the stored session', async () => {
  stubResponse({ token: 'new-token' });

  await redeemHandoffCode();

  expect(useAuthStore.getState().token).toBe('new-token');
});

test('a handoff code is removed from the URL', async () => {
  stubResponse({ token: 'new-token' });

  await redeemHandoffCode();

  expect(location.hash).toBe('');
});

test('an expired handoff code leaves the workspace signed out', async () => {
  stubResponse({ code: 'invalid_code', message: 'This link has expired.' }, 400);

  await redeemHandoffCode();

  expect(useAuthStore.getState().token).toBeNull();
});
