import { expect, test } from 'vitest';

import { applyDraftChanges, buildMoveChanges, buildUndoStep, NO_SLOT } from './draftChanges';

const EARLY_SLOT = { scheduledAt: '2027-01-09T09:00:00Z', court: 'Court 1' };
const LATE_SLOT = { scheduledAt: '2027-01-09T11:00:00Z', court: 'Court 2' };
const EARLY_MATCH = { id: 'early', status: 'scheduled', isPinned: true, ...EARLY_SLOT };
const LATE_MATCH = { id: 'late', status: 'scheduled', isPinned: false, ...LATE_SLOT };
const BOARD = { matches: [EARLY_MATCH, LATE_MATCH], conflicts: [{ matchId: 'late', otherMatchId: 'early' }] };

test('a move to an occupied slot swaps the two matches', () => {
  expect(buildMoveChanges(BOARD.matches, EARLY_MATCH, LATE_SLOT)).toEqual([
    { matchId: 'early', isPinned: true, ...LATE_SLOT },
    { matchId: 'late', isPinned: false, ...EARLY_SLOT },
  ]);
});

test.each([{ status: 'live' }, { calledAt: LATE_SLOT.scheduledAt }])('a match with %o is not swapped', (fields) => {
  const changes = buildMoveChanges([{ ...LATE_MATCH, ...fields }], EARLY_MATCH, LATE_SLOT);

  expect(changes.map((change) => change.matchId)).toEqual(['early']);
});

test('a move to the same instant in another format changes nothing', () => {
  const slot = { ...EARLY_SLOT, scheduledAt: '2027-01-09T09:00:00.000Z' };

  expect(buildMoveChanges(BOARD.matches, EARLY_MATCH, slot)).toEqual([]);
});

test('the undo step of unscheduling restores the slot and the pin', () => {
  const board = applyDraftChanges(BOARD, buildMoveChanges(BOARD.matches, EARLY_MATCH, NO_SLOT));

  expect(buildUndoStep(BOARD, board)).toEqual([{ matchId: 'early', isPinned: true, ...EARLY_SLOT }]);
});

test.each([
  ['a move', LATE_SLOT, 0],
  ['a change of pin', EARLY_SLOT, 1],
])('%s to %o leaves %i conflicts', (_, slot, expectedCount) => {
  const board = applyDraftChanges(BOARD, [{ matchId: 'early', isPinned: false, ...slot }]);

  expect(board.conflicts).toHaveLength(expectedCount);
});
