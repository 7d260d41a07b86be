import { expect, test } from 'vitest';

import cases from './cases.json';
import { getGameWinner, getMatchWinner } from './scoring';

test.each(cases.games)('game $game to $scoring.gameTarget has winner $winner', ({ game, scoring, winner }) => {
  expect(getGameWinner(game, scoring)).toBe(winner);
});

test.each(cases.matches)('match $games has winner $winner', ({ games, scoring, winner }) => {
  expect(getMatchWinner(games, scoring)).toBe(winner);
});
