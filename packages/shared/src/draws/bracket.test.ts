import { expect, test } from 'vitest';

import { buildBracketRounds, findChampion } from './bracket';

const buildSlots = (...entryIds) => entryIds.map((entryId) => ({ entryId, isBye: entryId === null }));

const DRAW = {
  drawType: 'knockout',
  roundCount: 2,
  thirdPlaceMatchId: 'third-place',
  slots: buildSlots('seed-1', null, 'entry-2', 'entry-3'),
  matches: [
    { id: 'semi-final', roundNumber: 1, position: 2 },
    { id: 'third-place', roundNumber: 2, position: 2, winner: 'A', entryAId: 'entry-2' },
    { id: 'final', roundNumber: 2, position: 1, winner: 'B', entryBId: 'entry-3', sideB: [] },
  ],
};

test('each cell holds its match, or the entry that has a bye', () => {
  const cellIds = buildBracketRounds(DRAW).map(({ cells }) =>
    cells.map(({ match, slot }) => match?.id ?? slot.entryId),
  );

  expect(cellIds).toEqual([['seed-1', 'semi-final'], ['final']]);
});

test.each([
  ['knockout', 5, ['R32', 'R16', 'QF', 'SF', 'Final']],
  ['qualifying', 2, ['Round 1', 'Round 2']],
])('a %s draw of %d rounds has the round names %j', (drawType, roundCount, expected) => {
  expect(buildBracketRounds({ ...DRAW, drawType, roundCount }).map((round) => round.shortName)).toEqual(expected);
});

test('the champion is the winner of the final', () => {
  expect(findChampion(DRAW).entryId).toBe('entry-3');
});

test('a qualifying draw has no champion', () => {
  expect(findChampion({ ...DRAW, drawType: 'qualifying' })).toBeUndefined();
});
