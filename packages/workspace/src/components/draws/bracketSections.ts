import { type BracketRound, buildBracketRounds, type DrawResponse } from '@featherline/shared';

const MIN_FINAL_ROUND_COUNT = 3;

interface BracketSection {
  name: string;
  rounds: BracketRound[];
}

/**
 * Splits a bracket into subtrees of `slotsPerSection` slots, a power of two, followed by a section for the final
 * rounds. A bracket that fits in one section is returned whole.
 */
export function buildBracketSections(draw: DrawResponse, slotsPerSection: number): BracketSection[] {
  const rounds = buildBracketRounds(draw);
  if (draw.slots.length <= slotsPerSection) return [{ name: draw.name, rounds }];

  const sectionRoundCount = Math.log2(slotsPerSection);
  const sections = Array.from({ length: draw.slots.length / slotsPerSection }, (_, sectionIndex) => ({
    name: `Positions ${sectionIndex * slotsPerSection + 1}–${(sectionIndex + 1) * slotsPerSection}`,
    rounds: rounds.slice(0, sectionRoundCount).map((round) => {
      const cellCount = slotsPerSection / 2 ** round.roundNumber;
      return { ...round, cells: round.cells.slice(sectionIndex * cellCount, (sectionIndex + 1) * cellCount) };
    }),
  }));
  const finalRoundCount = Math.max(rounds.length - sectionRoundCount, MIN_FINAL_ROUND_COUNT);
  return [...sections, { name: 'Final rounds', rounds: rounds.slice(-finalRoundCount) }];
}
