import { DEFAULT_SCORING } from '@featherline/shared';
import { expect, test } from 'vitest';

import { buildGame, buildGameAtScore, buildLineups } from '../../dev/testing/matches';
import { EMPTY_GAME } from './rallyLog';
import { applyServiceChoice, computeService, getRequiredServingSide } from './serviceOrder';

const SINGLES = buildLineups(['Ann'], ['Bea']);
const DOUBLES = buildLineups(['Ann', 'Amy'], ['Bea', 'Bo']);
const TRIPLES = buildLineups(['Ann', 'Amy', 'Ada'], ['Bea', 'Bo', 'Bel']);
const ANN_TO_BEA = { firstServerId: 'Ann', firstReceiverId: 'Bea' };

test.each([
  ['', 'Ann', 'right'],
  ['A', 'Ann', 'left'],
  ['AAB', 'Bea', 'left'],
  ['ABB', 'Bea', 'right'],
])('in singles after "%s", %s serves from the %s', (rallyWinners, serverId, court) => {
  expect(computeService(buildGame(rallyWinners), SINGLES)).toMatchObject({ serverId, court });
});

test.each([
  ['', 'Ann', 'Bea', 'right'],
  ['A', 'Ann', 'Bo', 'left'],
  ['AB', 'Bo', 'Ann', 'left'],
  ['ABA', 'Amy', 'Bea', 'right'],
  ['ABAB', 'Bea', 'Amy', 'right'],
  ['ABABB', 'Bea', 'Ann', 'left'],
  ['ABABBA', 'Ann', 'Bea', 'left'],
  ['ABABBAA', 'Ann', 'Bo', 'right'],
])('in doubles after "%s", %s serves to %s from the %s', (rallyWinners, serverId, receiverId, court) => {
  expect(computeService(buildGame(rallyWinners, ANN_TO_BEA), DOUBLES)).toMatchObject({ serverId, receiverId, court });
});

test('the first server of a log that starts at an odd score serves from the left', () => {
  const game = buildGame('', { ...ANN_TO_BEA, startScore: { a: 7, b: 4 } });

  expect(computeService(game, DOUBLES)).toMatchObject({ serverId: 'Ann', receiverId: 'Bea', court: 'left' });
});

test.each([
  ['3v3', TRIPLES, ANN_TO_BEA],
  ['a doubles log without a first server', DOUBLES, {}],
])('%s tracks only the serving side', (_name, lineups, gameFields) => {
  const expected = { servingSide: 'B', court: 'left', serverId: null, receiverId: null };

  expect(computeService(buildGame('AB', gameFields), lineups)).toEqual(expected);
});

test('a game has no service until its server is chosen', () => {
  expect(computeService(EMPTY_GAME, SINGLES)).toBeNull();
});

test.each([
  ['the first game', [EMPTY_GAME], null],
  ['the game after side B’s win', [buildGameAtScore(15, 21), EMPTY_GAME], 'B'],
  ['a game in play', [buildGame('BA')], 'A'],
  ['a score without rallies', [buildGameAtScore(15, 21), { ...EMPTY_GAME, startScore: { a: 7, b: 4 } }], null],
])('the required serving side of %s', (_name, games, expected) => {
  expect(getRequiredServingSide(games, DEFAULT_SCORING)).toBe(expected);
});

test('a choice before the first rally sets the first server and receiver', () => {
  const game = applyServiceChoice(EMPTY_GAME, DOUBLES, { servingSide: 'B', serverId: 'Bo', receiverId: 'Amy' });

  expect(game).toMatchObject({ firstServingSide: 'B', firstServerId: 'Bo', firstReceiverId: 'Amy' });
});

test.each([
  ['Bea', 'Ann'],
  ['Bea', 'Amy'],
  ['Bo', 'Ann'],
  ['Bo', 'Amy'],
])('a correction during a game makes %s serve to %s', (serverId, receiverId) => {
  const choice = { servingSide: 'B', serverId, receiverId };

  const game = applyServiceChoice(buildGame('AABAB', ANN_TO_BEA), DOUBLES, choice);

  expect(computeService(game, DOUBLES)).toEqual({ ...choice, court: 'right' });
});
