import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createQueryClient } from '../api/queryClient';
import { MAX_REFETCH_JITTER_MS, POLL_INTERVAL_MS, RealtimeConnection } from './connection';

const buildMatch = (id) => ({ id, version: 2, games: [], status: 'scheduled', winner: null });
const buildUpdate = (version) => ({ matchId: 'm1', version, games: [{ a: 1, b: 0 }], status: 'live', winner: null });

let queryClient, connection, socket, detachSocket;

const emitFromServer = (name, payload) => socket.onAny.mock.calls[0][0](name, payload);
const isInvalidated = (queryKey) => queryClient.getQueryState(queryKey).isInvalidated;

function completeHandshake() {
  socket.connected = true;
  socket.on.mock.calls[0][1]();
}

beforeEach(() => {
  vi.useFakeTimers();
  queryClient = createQueryClient(vi.fn());
  queryClient.setQueryData(['matches'], { items: [buildMatch('m1'), buildMatch('m2')] });
  socket = { connected: false, active: true, on: vi.fn(), onAny: vi.fn(), emit: vi.fn(), disconnect: vi.fn() };
  connection = new RealtimeConnection(queryClient);
  detachSocket = connection.attachSocket(socket);
});

afterEach(() => detachSocket());

test('match:update patches the cached match', () => {
  emitFromServer('match:update', buildUpdate(3));

  expect(queryClient.getQueryData(['matches']).items[0].games).toEqual([{ a: 1, b: 0 }]);
});

test('match:update keeps the identity of other matches', () => {
  const otherMatch = queryClient.getQueryData(['matches']).items[1];

  emitFromServer('match:update', buildUpdate(3));

  expect(queryClient.getQueryData(['matches']).items[1]).toBe(otherMatch);
});

test('match:update with an older version is ignored', () => {
  emitFromServer('match:update', buildUpdate(1));

  expect(queryClient.getQueryData(['matches']).items[0].games).toEqual([]);
});

test('a response older than a received update is patched', async () => {
  emitFromServer('match:update', buildUpdate(3));

  await queryClient.fetchQuery({ queryKey: ['match'], queryFn: () => buildMatch('m1') });

  expect(queryClient.getQueryData(['match']).version).toBe(3);
});

test('event:update invalidates only the queries of that event', () => {
  queryClient.setQueryData(['event', 'e1'], {});

  emitFromServer('event:update', { eventId: 'e1', revision: 2 });
  vi.advanceTimersByTime(MAX_REFETCH_JITTER_MS);

  expect([isInvalidated(['event', 'e1']), isInvalidated(['matches'])]).toEqual([true, false]);
});

test('sync:required invalidates every query', () => {
  emitFromServer('sync:required', {});
  vi.advanceTimersByTime(MAX_REFETCH_JITTER_MS);

  expect(isInvalidated(['matches'])).toBe(true);
});

test.each([
  [false, true],
  [true, false],
])('with connected=%s, polling after 30 seconds is %s', (connected, expected) => {
  socket.connected = connected;

  vi.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(isInvalidated(['matches'])).toBe(expected);
});

test('reconnecting refetches', () => {
  completeHandshake();

  expect(isInvalidated(['matches'])).toBe(true);
});

test('reconnecting subscribes to rooms that still have a subscriber', () => {
  connection.joinRoom('event:e1');
  connection.joinRoom('event:e1')();
  connection.joinRoom('event:e2')();

  completeHandshake();

  expect(socket.emit.mock.calls).toEqual([['subscribe', { room: 'event:e1' }]]);
});
