import { expect, test } from 'vitest';

import { buildLineups, buildMatch } from '../../dev/testing/matches';
import { suggestMatchesByCourt } from './courtSuggestions';

const COURTS = [
  { name: 'Court 1', state: 'free' },
  { name: 'Court 2', state: 'free' },
  { name: 'Court 3', state: 'live' },
];

/** `pairing` is written "Ann v Bea", and is also the match's id. */
function buildReadyMatch(pairing: string, fields = {}) {
  const [sideAName, sideBName] = pairing.split(' v ');
  return buildMatch({ id: pairing, timeZone: 'Europe/London', ...buildLineups([sideAName], [sideBName]), ...fields });
}

function suggestMatchIds(readyMatches) {
  const suggestions = suggestMatchesByCourt({ courts: COURTS, readyMatches, serverTime: '2027-01-09T10:00:00Z' });
  return Object.fromEntries([...suggestions].map(([courtName, match]) => [courtName, match.id]));
}

test('a match keeps its scheduled court if that is free', () => {
  const matches = [
    buildReadyMatch('Ann v Bea', { court: 'Court 3' }),
    buildReadyMatch('Cy v Di', { court: 'Court 1' }),
  ];

  expect(suggestMatchIds(matches)).toEqual({ 'Court 1': 'Cy v Di', 'Court 2': 'Ann v Bea' });
});

test('the order of play outranks the scheduled court', () => {
  const matches = [
    buildReadyMatch('Ann v Bea'),
    buildReadyMatch('Cy v Di'),
    buildReadyMatch('Eve v Flo', { court: 'Court 1' }),
  ];

  expect(suggestMatchIds(matches)).toEqual({ 'Court 1': 'Ann v Bea', 'Court 2': 'Cy v Di' });
});

test('a player is suggested for one court only', () => {
  const matches = ['Ann v Bea', 'Cy v Ann', 'Cy v Di'].map((pairing) => buildReadyMatch(pairing));

  expect(suggestMatchIds(matches)).toEqual({ 'Court 1': 'Ann v Bea', 'Court 2': 'Cy v Di' });
});

test('a match of a later day is not suggested', () => {
  expect(suggestMatchIds([buildReadyMatch('Ann v Bea', { scheduledAt: '2027-01-10T09:00:00Z' })])).toEqual({});
});
