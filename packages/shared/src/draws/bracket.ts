import type { DrawResponse, DrawSlotResponse, MatchResponse } from '../api/schema.generated';
import { getMatchSide, type MatchSide } from '../format/matches';

/** A position in a round. Without a match it is a bye, and `slot` is the entry that passes through, if any. */
export interface BracketCell {
  position: number;
  match: MatchResponse | undefined;
  slot: DrawSlotResponse | undefined;
}

export interface BracketRound {
  roundNumber: number;
  shortName: string;
  cells: BracketCell[];
}

const FINAL_ROUND_NAMES = ['Final', 'SF', 'QF'];

/** Lays a knockout or qualifying draw out as a full tree. The third-place match is not part of it. */
export function buildBracketRounds(draw: DrawResponse): BracketRound[] {
  const treeMatches = draw.matches.filter((match) => match.id !== draw.thirdPlaceMatchId);
  const matchesByCell = new Map(treeMatches.map((match) => [`${match.roundNumber}/${match.position}`, match]));
  const slotCount = Math.max(draw.slots.length, ...treeMatches.map((match) => match.position * 2 ** match.roundNumber));

  return Array.from({ length: draw.roundCount }, (_, roundIndex) => {
    const roundNumber = roundIndex + 1;
    const slotsPerCell = 2 ** roundNumber;

    const cells = Array.from({ length: Math.ceil(slotCount / slotsPerCell) }, (_, cellIndex) => {
      const match = matchesByCell.get(`${roundNumber}/${cellIndex + 1}`);
      const slots = match ? [] : draw.slots.slice(cellIndex * slotsPerCell, (cellIndex + 1) * slotsPerCell);
      const occupiedSlots = slots.filter((slot) => !slot.isBye);
      return { position: cellIndex + 1, match, slot: occupiedSlots.length === 1 ? occupiedSlots[0] : undefined };
    });
    return { roundNumber, shortName: formatShortRoundName(draw, roundNumber), cells };
  });
}

function formatShortRoundName({ drawType, roundCount }: DrawResponse, roundNumber: number): string {
  if (drawType === 'qualifying') return `Round ${roundNumber}`;
  return FINAL_ROUND_NAMES[roundCount - roundNumber] ?? `R${2 ** (roundCount - roundNumber + 1)}`;
}

export function findChampion(draw: DrawResponse): MatchSide | undefined {
  const final = draw.matches.find(
    (match) => match.roundNumber === draw.roundCount && match.id !== draw.thirdPlaceMatchId,
  );
  return draw.drawType === 'knockout' && final?.winner ? getMatchSide(final, final.winner) : undefined;
}

/** Presents a slot, or a row of a group table, like the side of a match. */
export function getEntrySide(
  entry: Pick<DrawSlotResponse, 'entryId' | 'seed' | 'players' | 'teamName'> & { placeholder?: string | null },
): MatchSide {
  const { entryId, seed, players, teamName, placeholder = null } = entry;
  return { entryId, seed, players, label: entryId ? teamName : placeholder };
}
