import { expect, test } from 'vitest';

import { buildBracketSections } from './bracketSections';

function buildKnockout(slotCount) {
  const slots = Array.from({ length: slotCount }, (_, index) => ({ position: index + 1 }));
  return { name: 'Main draw', drawType: 'knockout', roundCount: Math.log2(slotCount), slots, matches: [] };
}

test('a bracket of slotsPerSection slots is one section', () => {
  expect(buildBracketSections(buildKnockout(64), 64).map(({ name }) => name)).toEqual(['Main draw']);
});

test('a section holds the subtree of its slots', () => {
  const [, section] = buildBracketSections(buildKnockout(32), 8);

  expect(section.name).toBe('Positions 9–16');
  expect(section.rounds.map(({ cells }) => cells.map(({ position }) => position))).toEqual([[5, 6, 7, 8], [3, 4], [2]]);
});

test('the sections of 512 slots hold all 511 cells', () => {
  const rounds = buildBracketSections(buildKnockout(512), 32).flatMap((section) => section.rounds);

  expect(new Set(rounds.flatMap((round) => round.cells)).size).toBe(511);
});

test('the last section starts no later than the quarter-finals', () => {
  const { rounds } = buildBracketSections(buildKnockout(128), 64).at(-1);

  expect(rounds.map(({ shortName }) => shortName)).toEqual(['QF', 'SF', 'Final']);
});
