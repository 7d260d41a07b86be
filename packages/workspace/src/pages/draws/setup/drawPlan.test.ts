import { expect, test } from 'vitest';

import { describeDrawPlan, getInitialOptions } from './drawPlan';

const OPTIONS = { groupCount: 3, qualifiersPerGroup: 2, hasThirdPlaceMatch: false };

test.each([
  ['knockout', 11, {}, ['Knockout of 16 with 5 byes: 10 matches']],
  ['knockout', 4, { hasThirdPlaceMatch: true }, ['Knockout of 4: 4 matches']],
  ['knockout', 3, { hasThirdPlaceMatch: true }, ['Knockout of 4 with 1 bye: 2 matches']],
  ['groups', 11, {}, ['3 groups of 3 or 4: 15 matches']],
  ['groups_knockout', 12, {}, ['3 groups of 4: 18 matches', 'Knockout of 8 with 2 byes: 5 matches']],
  ['groups', 5, {}, []],
])('describeDrawPlan(%s, %i, %j)', (format, entryCount, options, expectedStages) => {
  expect(describeDrawPlan(format, entryCount, { ...OPTIONS, ...options })).toEqual(expectedStages);
});

test('getInitialOptions repeats the options of an existing draft', () => {
  const group = { drawType: 'group', qualifierCount: 1, thirdPlaceMatchId: null };
  const items = [group, group, { drawType: 'knockout', thirdPlaceMatchId: 'match-1' }];

  expect(getInitialOptions({ items, suggestedGroupCount: 5 })).toEqual({
    groupCount: 2,
    qualifiersPerGroup: 1,
    hasThirdPlaceMatch: true,
  });
});
