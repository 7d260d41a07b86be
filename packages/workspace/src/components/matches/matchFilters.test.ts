import { expect, test } from 'vitest';

import { filterMatches, getMatchPhase } from './matchFilters';

const SINGLES = { categoryId: 'singles', sideA: [{ name: 'Zoë Müller' }], sideB: [{ name: 'Ann Lowe' }] };
const RUBBER = { categoryId: 'teams', sideA: [], sideB: [], labelA: 'Lowe Park', labelB: 'Hillside' };

test.each([
  [null, 'lowe  MULLER', [SINGLES]],
  [null, 'lowe', [SINGLES, RUBBER]],
  ['teams', 'lowe', [RUBBER]],
  ['singles', '', [SINGLES]],
])('filterMatches with categoryId %s and query %j', (categoryId, query, expectedMatches) => {
  expect(filterMatches([SINGLES, RUBBER], categoryId, query)).toEqual(expectedMatches);
});

test.each([
  ['scheduled', 'entry-2', 'ready'],
  ['scheduled', null, 'waiting'],
  ['live', 'entry-2', 'live'],
  ['walkover', null, 'complete'],
])('status %s with entryBId %s has phase %s', (status, entryBId, expectedPhase) => {
  expect(getMatchPhase({ status, entryAId: 'entry-1', entryBId })).toBe(expectedPhase);
});
