import { configureApi } from '@featherline/shared';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { buildGame, buildSnapshot } from '../../dev/testing/matches';
import { adoptSnapshot, hasUnsentChanges, scoreRally } from '../rules/padState';
import { dispatchPadAction, RETRY_INTERVAL_MS, startPadSync } from './padSync';
import { loadPadStore, MAX_STORED_PAD_COUNT, storePad, useUmpirePadStore } from './umpirePads';

const SERVER_SNAPSHOT = buildSnapshot({ games: [buildGame('BB')], version: 5, deviceId: 'other' });

const buildPad = (id = 'match') => adoptSnapshot(undefined, buildSnapshot({ id }), 'this-device');
const getPad = () => loadPadStore().pads.match;
const dispatchRally = () => dispatchPadAction('match', (pad) => scoreRally(pad, 'A', 0));
const waitUntilSent = () => vi.waitUntil(() => !hasUnsentChanges(getPad()));

/** Answers the first saves with `responses` and accepts the rest. Returns the list of received bodies. */
function stubServer(...responses) {
  const bodies = [];
  vi.stubGlobal('fetch', async (request) => {
    if (request.method === 'GET') return Response.json(SERVER_SNAPSHOT);
    bodies.push(await request.json());
    return responses.shift() ?? Response.json({ sequenceNumber: bodies.at(-1).sequenceNumber, version: 2 });
  });
  return bodies;
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  configureApi({ baseUrl: 'http://localhost', getToken: () => null, onUnauthorized: vi.fn() });
  useUmpirePadStore.setState({ pads: { match: buildPad() } });
});

afterEach(() => vi.useRealTimers());

test('rallies scored while a request is in flight are sent together in the next one', async () => {
  const bodies = stubServer();

  dispatchRally();
  dispatchRally();
  dispatchRally();
  await waitUntilSent();

  expect(bodies.map((body) => body.games[0].rallyWinners.join(''))).toEqual(['A', 'AAA']);
});

test.each([
  ['a server error', new Response(null, { status: 503 })],
  ['an expired session', new Response(null, { status: 401 })],
  ['a captive portal’s page', new Response('<html></html>')],
])('after %s the same request is sent again', async (_name, response) => {
  const bodies = stubServer(response);
  onTestFinished(startPadSync());
  dispatchRally();
  await vi.waitUntil(() => getPad().saveError);

  vi.advanceTimersByTime(RETRY_INTERVAL_MS);
  await waitUntilSent();

  expect(bodies).toEqual([bodies[0], bodies[0]]);
});

test('a refused save keeps the server’s message and is not retryable', async () => {
  stubServer(Response.json({ code: 'match_started', message: 'The final has started' }, { status: 409 }));

  dispatchRally();

  expect(await vi.waitUntil(() => getPad().saveError)).toEqual({
    message: 'The final has started',
    isRetryable: false,
  });
});

test.each([
  ['a 409 from another device', Response.json({ code: 'scored_on_another_device' }, { status: 409 })],
  ['a sequence number above the pad’s', Response.json({ sequenceNumber: 9, version: 5 })],
])('%s keeps both scores for the umpire to choose from', async (_name, response) => {
  stubServer(response);

  dispatchRally();
  await vi.waitUntil(() => getPad().conflict);

  expect(getPad()).toMatchObject({ games: [buildGame('A')], conflict: SERVER_SNAPSHOT });
});

test('a write keeps a pad that another tab has stored', () => {
  const otherTabState = { pads: { other: buildPad('other') } };
  localStorage.setItem(useUmpirePadStore.persist.getOptions().name, JSON.stringify({ state: otherTabState }));

  storePad(buildPad());

  expect(Object.keys(loadPadStore().pads)).toEqual(['other', 'match']);
});

test('eviction removes the oldest pads but none with unsent rallies', () => {
  storePad(scoreRally(buildPad('unsent'), 'A', 0));
  const newerIds = Array.from({ length: MAX_STORED_PAD_COUNT }, (_, index) => `newer-${index}`);

  newerIds.forEach((id) => storePad(buildPad(id)));

  expect(Object.keys(loadPadStore().pads)).toEqual(['unsent', ...newerIds]);
});
