import { buildMatch } from '@testing';

import { getMatchComparison, parseComparison } from './comparison';

test.each([
  ['defaults to singles', {}, { sideSize: 1, sideA: [], sideB: [] }],
  ['infers the size from side A', { sideA: 'a,b', sideB: 'c' }, { sideSize: 2, sideA: ['a', 'b'], sideB: ['c'] }],
  ['accepts a repeated parameter', { sideA: ['a', 'b'] }, { sideSize: 2, sideA: ['a', 'b'], sideB: [] }],
  ['ignores an invalid size', { sideSize: '9', sideA: 'a' }, { sideSize: 1, sideA: ['a'], sideB: [] }],
  ['drops surplus ids', { sideSize: '1', sideA: 'a,b', sideB: 'c,d' }, { sideSize: 1, sideA: ['a'], sideB: ['c'] }],
  ['drops repeated ids', { sideSize: '2', sideA: 'a,a', sideB: 'a,b' }, { sideSize: 2, sideA: ['a'], sideB: ['b'] }],
])('parseComparison %s', (_title, params, expected) => {
  expect(parseComparison(params)).toEqual(expected);
});

test('a match compares its two line-ups', () => {
  expect(getMatchComparison(buildMatch())).toEqual({ sideSize: 1, sideA: ['player-jon'], sideB: ['player-rafi'] });
});

test.each([{ sideB: [] }, { sideA: [], sideB: [] }, { discipline: 'team' }])(
  'a match with %j has no comparison',
  (fields) => {
    expect(getMatchComparison(buildMatch(fields))).toBeNull();
  },
);
