import { expect, test } from 'vitest';

import { computeDisplayLayout } from './displayLayout';

const HALL_SCREEN = { width: 1920, height: 990 };

test.each([
  [2, 2, 2],
  [6, 3, 2],
  [12, 4, 1],
  [24, 6, 1],
])('%i courts on a hall screen get %i columns and %i next matches', (courtCount, columnCount, nextMatchCount) => {
  expect(computeDisplayLayout(courtCount, HALL_SCREEN, 2)).toMatchObject({ columnCount, nextMatchCount });
});

test('no room is reserved when no court has a next match', () => {
  expect(computeDisplayLayout(24, HALL_SCREEN, 0).nextMatchCount).toBe(0);
});

test('24 courts on a hall screen keep a font of at least 18 pixels', () => {
  expect(computeDisplayLayout(24, HALL_SCREEN, 2).fontSizePx).toBeGreaterThanOrEqual(18);
});

test.each([
  ['a phone', 2, { width: 390, height: 780 }],
  ['a screen too small for its courts', 64, { width: 1024, height: 700 }],
])('%s scrolls', (_name, courtCount, area) => {
  expect(computeDisplayLayout(courtCount, area, 2)).toBeNull();
});
