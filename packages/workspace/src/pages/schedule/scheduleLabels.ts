import {
  type BoardMatch,
  formatPlayerNames,
  formatSideName,
  MATCH_STATUSES,
  type MatchSide,
} from '@featherline/shared';

import { formatRound } from '@/components/matches/matchLabels';

import type { BoardCell } from './board/boardLayout';

const SHORT_ROUND_NAMES = { 'Quarter-final': 'QF', 'Semi-final': 'SF', 'Third place': '3rd', 'Last ': 'R' };
const SINGLE_MATCH_ROUNDS = ['Final', 'Third place'];
const NAME_SUFFIX_PATTERN = /,? (Jn?r|Sn?r|II|III)\.?$/;

export function listSides({ sideA, sideB, labelA, labelB }: BoardMatch): MatchSide[] {
  return [
    { players: sideA, label: labelA },
    { players: sideB, label: labelB },
  ].map(({ players, label }) => ({ players, label: players.length > 0 ? null : label, seed: null, entryId: null }));
}

/** Shortens a pair to "Lowe / Marr", and leaves a single name whole. */
export function formatShortSideName(side: MatchSide): string {
  if (side.players.length < 2) return formatSideName(side);
  const getLastName = (name: string) => name.replace(NAME_SUFFIX_PATTERN, '').split(' ').at(-1) ?? name;
  return formatPlayerNames(side.players.map(({ name }) => ({ name: getLastName(name) })));
}

function hasNamedSide(match: BoardMatch): boolean {
  return listSides(match).some((side) => side.players.length > 0 || side.label !== null);
}

/** Until a side is known, only its position tells a match from the others of its round. */
export function formatBoardRound(match: BoardMatch): string {
  const isAmbiguous = !hasNamedSide(match) && !match.tieId && !SINGLE_MATCH_ROUNDS.includes(match.round);
  return isAmbiguous ? `${match.round} #${match.position}` : formatRound(match);
}

export function formatShortRound(match: BoardMatch): string {
  if (match.tieId && hasNamedSide(match)) return match.discipline;
  return Object.entries(SHORT_ROUND_NAMES).reduce(
    (text, [name, shortName]) => text.replace(name, shortName),
    formatBoardRound(match),
  );
}

/** "MS A Final: Ann Lowe against Bea Marr" */
export function formatMatchTitle(match: BoardMatch): string {
  const sideNames = listSides(match).map((side) => formatSideName(side));
  const heading = `${match.categoryName} ${formatBoardRound(match)}`;
  return hasNamedSide(match) ? `${heading}: ${sideNames.join(' against ')}` : heading;
}

export function formatMatchState({ status, calledAt, isPinned }: BoardMatch): string | null {
  if (status !== 'scheduled') return MATCH_STATUSES[status].label;
  if (calledAt) return 'Called';
  return isPinned ? 'Pinned' : null;
}

export function describeCell({ match, timeLabel }: BoardCell, court: string | null, hasConflict = false): string {
  const states = match ? [formatMatchState(match), match.isChanged && 'Changed', hasConflict && 'Needs attention'] : [];
  return [match ? formatMatchTitle(match) : 'Free', timeLabel, court, ...states].filter(Boolean).join(', ');
}

/** "45 min", "2 h" or "2 h 15 min", with no-break spaces. */
export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h\u00a0${minutes}\u00a0min`;
}
