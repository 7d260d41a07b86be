import { expect, test } from 'vitest';

import { buildMatch } from '../../../dev/testing/matches';
import { describeUnavailability } from './deskLabels';

const LIVE_MATCH = buildMatch({
  games: [
    { a: 21, b: 18 },
    { a: 11, b: 6 },
  ],
});
const ON_COURT = { reason: 'on_court', matchId: LIVE_MATCH.id, court: 'Court 3' };
const RESTING = { reason: 'resting', matchId: 'finished', availableAt: '2027-01-09T10:30:00Z' };

function getMessages(players) {
  return describeUnavailability(players, [LIVE_MATCH], 'Europe/Paris').map(({ message }) => message);
}

test('players in the same live match share one sentence, with its score', () => {
  const players = ['Ann', 'Bea'].map((name) => ({ name, ...ON_COURT }));

  expect(getMessages(players)).toEqual(['Ann and Bea are on Court 3, at 11–6 in game 2']);
});

test('the end of a rest is in the event’s time zone', () => {
  expect(getMessages([{ name: 'Ann', ...RESTING }])).toEqual(['Ann is resting until 11:30']);
});
