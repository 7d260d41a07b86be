import { expect, test } from 'vitest';

import { buildGame, buildGameAtScore, buildSnapshot } from '../../dev/testing/matches';
import {
  acknowledgeSave,
  adoptSnapshot,
  applyConflict,
  applySnapshot,
  buildSaveRequest,
  chooseService,
  countUnsentRallies,
  getScoredMatch,
  scoreRally,
  takeOverScoring,
  undoRally,
} from './padState';

const DEVICE_ID = 'this-device';
const OTHER_SNAPSHOT = buildSnapshot({ games: [buildGame('BB')], version: 5, deviceId: 'other', sequenceNumber: 9 });

const buildPad = (snapshotFields = {}) => adoptSnapshot(undefined, buildSnapshot(snapshotFields), DEVICE_ID);
const buildUnsentPad = () => scoreRally(buildPad(), 'A', 0);

test('the rally that reaches 11 starts a 60-second interval', () => {
  expect(scoreRally(buildPad({ games: [buildGameAtScore(10, 8)] }), 'A', 1000).intervalEndsAt).toBe(61_000);
});

test('undo ends the interval', () => {
  expect(undoRally(scoreRally(buildPad({ games: [buildGameAtScore(10, 8)] }), 'A', 0)).intervalEndsAt).toBeNull();
});

test('a rally after the end of a game is ignored', () => {
  const pad = buildPad({ games: [buildGameAtScore(21, 8)] });

  expect(scoreRally(pad, 'A', 0)).toBe(pad);
});

test('undo reopens a finished match', () => {
  const pad = buildPad({ games: [buildGameAtScore(21, 8), buildGameAtScore(21, 9)] });

  expect(getScoredMatch(undoRally(pad))).toMatchObject({ status: 'live', winner: null });
});

test('choosing the service between games starts the next game', () => {
  const pad = buildPad({ games: [buildGameAtScore(8, 21)] });

  const { games } = chooseService(pad, { servingSide: 'B', serverId: 'Bea', receiverId: 'Ann' });

  expect(games[1]).toMatchObject({ rallyWinners: [], firstServingSide: 'B' });
});

test('undo raises the sequence number', () => {
  expect(buildSaveRequest(undoRally(buildUnsentPad()), DEVICE_ID).sequenceNumber).toBe(2);
});

test('a request omits a first server who has left the line-up', () => {
  const pad = buildPad({ games: [buildGame('A', { firstServerId: 'Replaced', firstReceiverId: 'Bea' })] });

  expect(buildSaveRequest(pad, DEVICE_ID).games[0]).toMatchObject({ firstServerId: null, firstReceiverId: 'Bea' });
});

test('rallies scored while a request is in flight stay unsent after its acknowledgement', () => {
  const sentPad = buildUnsentPad();
  const pad = scoreRally(scoreRally(sentPad, 'B', 0), 'B', 0);

  expect(countUnsentRallies(acknowledgeSave(pad, sentPad, 2))).toBe(2);
});

test('a snapshot does not replace a pending save', () => {
  const pad = buildUnsentPad();

  expect(applySnapshot(pad, OTHER_SNAPSHOT, DEVICE_ID)).toBe(pad);
});

test('a snapshot from before the last save is ignored', () => {
  const pad = acknowledgeSave(buildUnsentPad(), buildUnsentPad(), 2);

  expect(applySnapshot(pad, buildSnapshot({ version: 1 }), DEVICE_ID)).toBe(pad);
});

test('a pad with nothing unsent adopts the desk’s running score', () => {
  const games = [buildGame('', { startScore: { a: 7, b: 4 } })];

  const pad = applySnapshot(buildPad(), buildSnapshot({ games, version: 2 }), DEVICE_ID);

  expect(pad).toMatchObject({ games, conflict: null });
});

test.each([
  ['another device’s score', OTHER_SNAPSHOT],
  ['the desk’s result', buildSnapshot({ version: 2, status: 'retired' })],
])('%s is a conflict', (_name, snapshot) => {
  expect(applySnapshot(buildPad(), snapshot, DEVICE_ID).conflict).toBe(snapshot);
});

test('unsent rallies survive a conflict and the snapshots after it', () => {
  const pad = applyConflict(buildUnsentPad(), OTHER_SNAPSHOT, DEVICE_ID);

  expect(applySnapshot(pad, buildSnapshot({ games: [], version: 6 }), DEVICE_ID).games).toEqual([buildGame('A')]);
});

test('an older snapshot does not replace a conflict', () => {
  const pad = applyConflict(buildUnsentPad(), OTHER_SNAPSHOT, DEVICE_ID);

  expect(applySnapshot(pad, buildSnapshot({ version: 1 }), DEVICE_ID).conflict).toBe(OTHER_SNAPSHOT);
});

test('a takeover is sent with the other device’s version and a higher sequence number', () => {
  const pad = takeOverScoring(buildPad(), OTHER_SNAPSHOT, OTHER_SNAPSHOT.rallyLog.games);

  expect(buildSaveRequest(pad, DEVICE_ID)).toMatchObject({ isTakeover: true, version: 5, sequenceNumber: 10 });
});

test('requests after an acknowledged takeover are ordinary saves', () => {
  const pad = takeOverScoring(buildPad(), OTHER_SNAPSHOT, OTHER_SNAPSHOT.rallyLog.games);

  expect(buildSaveRequest(acknowledgeSave(pad, pad, 6), DEVICE_ID)).toMatchObject({ isTakeover: false, version: 6 });
});
