import { describe, expect, test } from 'vitest';

import { buildResultRequest, buildResultValues, findMissingValue, isScoreComplete } from './resultValues';

const SCORING = { gameTarget: 21, pointCap: 30, bestOf: 3 };
const MATCH = { version: 4, status: 'scheduled', games: [], winner: null, discipline: 'MS', scoring: SCORING };

function buildValues(status, scores, forfeitingSide = '') {
  const games = scores.map((score) => score.split('-')).map(([a, b]) => ({ a, b }));
  return { status, games, forfeitingSide };
}

describe('buildResultValues', () => {
  test('opens a live match as finished, with its running score', () => {
    const values = buildResultValues({ ...MATCH, status: 'live', games: [{ a: 5, b: 0 }] });

    expect(values).toEqual(buildValues('finished', ['5-0', '-', '-']));
  });

  test.each([
    ['retired', 'A', 'B'],
    ['walkover', 'B', 'A'],
    ['walkover', null, 'both'],
  ])('status %s with winner %s has forfeitingSide %s', (status, winner, expectedSide) => {
    expect(buildResultValues({ ...MATCH, status, winner }).forfeitingSide).toBe(expectedSide);
  });

  test('opens a team tie as a walkover', () => {
    expect(buildResultValues({ ...MATCH, discipline: 'team' }).status).toBe('walkover');
  });
});

describe('buildResultRequest', () => {
  test('drops trailing blank games and derives the winner', () => {
    const request = buildResultRequest(buildValues('finished', ['0-21', '19-21', '-']), MATCH);

    expect(request).toEqual({
      version: 4,
      status: 'finished',
      games: [
        { a: 0, b: 21 },
        { a: 19, b: 21 },
      ],
      winner: 'B',
    });
  });

  test('a retirement is won by the opponent, whatever the score', () => {
    expect(buildResultRequest(buildValues('retired', ['21-3'], 'A'), MATCH).winner).toBe('B');
  });

  test('a double walkover has no games and no winner', () => {
    expect(buildResultRequest(buildValues('walkover', ['21-3'], 'both'), MATCH)).toMatchObject({
      games: [],
      winner: null,
    });
  });

  test('a running score ignores an earlier forfeitingSide', () => {
    expect(buildResultRequest(buildValues('live', ['4-3'], 'A'), MATCH).winner).toBeNull();
  });
});

test.each([
  [buildValues('finished', ['21-15', '21-', '-']), 'games.1'],
  [buildValues('finished', ['-', '21-15', '21-15']), 'games.0'],
  [buildValues('walkover', ['21-']), 'forfeitingSide'],
  [buildValues('retired', ['4-3'], 'both'), 'forfeitingSide'],
  [buildValues('finished', ['21-15', '21-15', '-']), undefined],
])('findMissingValue(%j) has path %s', (values, expectedPath) => {
  expect(findMissingValue(values)?.path).toBe(expectedPath);
});

test.each([
  ['', 30, false],
  ['0', 30, true],
  ['3', 30, false],
  ['3', 21, true],
  ['4', 30, true],
  ['03', 30, true],
])('isScoreComplete(%j, %i) is %s', (text, pointCap, expected) => {
  expect(isScoreComplete(text, pointCap)).toBe(expected);
});
