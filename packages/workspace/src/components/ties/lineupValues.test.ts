import { expect, test } from 'vitest';

import { buildLineupChanges, buildLineupValues } from './lineupValues';

const LINEUP = { sideA: ['ann', 'bea'], sideB: ['cat', 'dee'] };

test('buildLineupValues pads each side to the size of the discipline', () => {
  const values = buildLineupValues({ discipline: '3v3', sideA: [{ id: 'ann' }], sideB: [] });

  expect(values).toEqual({ sideA: ['ann', '', ''], sideB: ['', '', ''] });
});

test('buildLineupChanges returns null for unchanged values', () => {
  expect(buildLineupChanges(LINEUP, structuredClone(LINEUP))).toBeNull();
});

test('buildLineupChanges returns only the edited side, without blank ids', () => {
  expect(buildLineupChanges(LINEUP, { ...LINEUP, sideB: ['', ''] })).toEqual({ sideB: [] });
});
