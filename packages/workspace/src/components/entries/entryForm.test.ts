import { expect, test } from 'vitest';

import {
  buildBlankEntryValues,
  buildEntryRequest,
  buildEntryValues,
  buildPlayerValues,
  resizePlayers,
} from './entryForm';
import { formatEntryName } from './entryLabels';

const ENTRY = {
  discipline: 'MD',
  teamName: null,
  members: [{ player: { id: 'ivo', name: 'Ivo Lang' } }],
  invites: [
    { status: 'declined', invitee: { id: 'abe', name: 'Abe Ford' } },
    { status: 'sent', invitee: { id: 'kit', name: 'Kit Moss' } },
  ],
};

test('an edited line-up keeps members and open invites', () => {
  expect(buildEntryRequest(buildEntryValues(ENTRY)).players).toEqual([{ playerId: 'ivo' }, { playerId: 'kit' }]);
});

test('an entry’s name marks an open invite', () => {
  expect(formatEntryName(ENTRY)).toBe('Ivo Lang / Kit Moss (invited)');
});

test('a typed player is sent by name, with parsed details', () => {
  const players = [{ ...buildPlayerValues(), name: 'Ivo Lang', birthYear: '1990' }];

  expect(buildEntryRequest({ ...buildBlankEntryValues('MS'), players })).toMatchObject({
    players: [{ name: 'Ivo Lang', birthYear: 1990, gender: null }],
    seed: null,
  });
});

test.each([
  [2, 'MS', 1],
  [1, '3v3', 3],
  [5, 'team', 5],
])('%i players resized for %s become %i', (playerCount, discipline, expectedCount) => {
  const players = Array.from({ length: playerCount }, () => buildPlayerValues());

  expect(resizePlayers(players, discipline)).toHaveLength(expectedCount);
});
