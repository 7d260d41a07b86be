import { SCORING_PRESETS } from '@featherline/shared';
import { expect, test } from 'vitest';

import { buildGame, buildGameAtScore } from '../../dev/testing/matches';
import { getInterval, getLeftSide } from './intervals';

const SCORING_FORMATS = {
  '3×21': SCORING_PRESETS[0],
  '3×15': SCORING_PRESETS[1],
  '1×21': SCORING_PRESETS[2],
  '5×11': { gameTarget: 11, pointCap: 15, bestOf: 5 },
};

/** `scores` is written "21-15 11-8". */
function buildGames(scores: string) {
  return scores.split(' ').map((score) => buildGameAtScore(...score.split('-').map(Number)));
}

test.each([
  ['3×21', '11-8', 60, false],
  ['3×21', '21-15 10-11', 60, false],
  ['3×21', '21-15', 120, true],
  ['3×21', '21-15 15-21 11-3', 60, true],
  ['3×15', '8-7', 60, false],
  ['1×21', '11-8', 60, true],
  ['5×11', '11-5 5-11 11-5 5-11 6-2', 60, true],
])('in %s, %s is followed by %i seconds (change of ends: %s)', (format, scores, durationSeconds, hasChangeOfEnds) => {
  expect(getInterval(buildGames(scores), SCORING_FORMATS[format])).toEqual({ durationSeconds, hasChangeOfEnds });
});

test.each([
  ['3×21', '10-8'],
  ['3×21', '12-8'],
  ['3×21', '11-11'],
  ['3×21', '21-15 21-15'],
  ['3×15', '11-7'],
])('in %s, no interval follows %s', (format, scores) => {
  expect(getInterval(buildGames(scores), SCORING_FORMATS[format])).toBeNull();
});

test('the interval does not repeat while the leader stays on 11', () => {
  expect(getInterval([buildGame(`${'A'.repeat(11)}B`)], SCORING_FORMATS['3×21'])).toBeNull();
});

test.each([
  ['3×21', '15-8', 'A'],
  ['3×21', '21-15 0-0', 'B'],
  ['3×21', '21-15 8-15', 'B'],
  ['3×21', '21-15 15-21 10-10', 'A'],
  ['3×21', '21-15 15-21 10-11', 'B'],
  ['3×15', '15-9 9-15 8-2', 'B'],
  ['1×21', '11-8', 'B'],
])('in %s at %s, side %s is on the left', (format, scores, expected) => {
  expect(getLeftSide(buildGames(scores), SCORING_FORMATS[format], 'A')).toBe(expected);
});
