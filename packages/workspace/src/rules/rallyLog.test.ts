import { DEFAULT_SCORING } from '@featherline/shared';
import { expect, test } from 'vitest';

import { buildGame, buildGameAtScore } from '../../dev/testing/matches';
import { countChangedRallies, getDecidingPoint, getGameScore, openNextGame, removeLastRally } from './rallyLog';

const WON_GAME = buildGameAtScore(21, 15);

test('a game’s score is its start score plus its rallies', () => {
  expect(getGameScore(buildGame('ABB', { startScore: { a: 7, b: 4 } }))).toEqual({ a: 8, b: 6 });
});

test.each([
  ['before the match', [], 1],
  ['during a game', [buildGameAtScore(21, 20)], 1],
  ['between games', [WON_GAME], 2],
  ['after the match', [WON_GAME, WON_GAME], 2],
])('openNextGame %s', (_name, games, expectedCount) => {
  expect(openNextGame(games, DEFAULT_SCORING)).toHaveLength(expectedCount);
});

test('undo at 0–0 reopens the previous game', () => {
  expect(removeLastRally([WON_GAME, buildGame()])).toEqual([buildGameAtScore(20, 15)]);
});

test('undo of a game’s first rally keeps the game and its server', () => {
  expect(removeLastRally([WON_GAME, buildGame('B')])).toEqual([WON_GAME, buildGame()]);
});

test.each([
  ['an empty log', []],
  ['0–0 in the first game', [buildGame()]],
  ['a start score', [WON_GAME, buildGame('', { startScore: { a: 7, b: 4 } })]],
])('%s cannot be undone', (_name, games) => {
  expect(removeLastRally(games)).toBeNull();
});

test.each([
  ['AB', 'AB', 0],
  ['AB', 'ABAAA', 3],
  ['ABA', 'A', 2],
  ['ABA', 'ABB', 1],
])('from %s to %s, %i rallies changed', (previousWinners, winners, expected) => {
  expect(countChangedRallies([buildGame(previousWinners)], [buildGame(winners)])).toBe(expected);
});

test.each([
  [19, 18, [null, null]],
  [20, 18, ['match', null]],
  [18, 20, [null, 'game']],
  [20, 20, [null, null]],
  [29, 29, ['match', 'game']],
  [15, 21, [null, null]],
])('with side A one game up, %i–%i gives the deciding points %j', (a, b, expected) => {
  const games = [WON_GAME, buildGameAtScore(a, b)];

  expect(['A', 'B'].map((side) => getDecidingPoint(games, side, DEFAULT_SCORING))).toEqual(expected);
});
