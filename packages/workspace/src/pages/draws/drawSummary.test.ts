import { expect, test } from 'vitest';

import { findCategoryWinner, formatDrawProgress } from './drawSummary';

function buildGroup(status) {
  const entries = [{ entryId: 'first' }, { entryId: 'second' }];
  return { drawType: 'group', slots: entries, standings: entries, matches: [{ status }] };
}

test('the leader of the only group is the winner once its matches are complete', () => {
  expect(findCategoryWinner([buildGroup('finished')]).entryId).toBe('first');
});

test('a group with a live match has no winner', () => {
  expect(findCategoryWinner([buildGroup('live')])).toBeUndefined();
});

test('several groups without a knockout have no winner', () => {
  expect(findCategoryWinner([buildGroup('finished'), buildGroup('finished')])).toBeUndefined();
});

test('formatDrawProgress counts a qualifier once', () => {
  const knockout = { slots: [{ entryId: 'first' }, { entryId: null }], matches: [{ status: 'scheduled' }] };

  expect(formatDrawProgress([buildGroup('walkover'), knockout])).toBe('2 entries · 1 of 2 results in');
});
