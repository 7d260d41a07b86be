import { DISCIPLINES, type MatchResponse, type PlayerSummary, type SetLineupRequest } from '@featherline/shared';

import { MIN_PLAYER_COUNTS } from '@/components/entries/entryForm';

export const LINEUP_KEYS = { A: 'sideA', B: 'sideB' } as const;

/** One player id for each position of a side; an empty string where none is selected. */
export type LineupValues = Record<'sideA' | 'sideB', string[]>;

export function formatRubberName({ position, discipline }: MatchResponse): string {
  return `${position}. ${DISCIPLINES[discipline].label}`;
}

export function buildLineupValues({ discipline, sideA, sideB }: MatchResponse): LineupValues {
  const listPlayerIds = (players: PlayerSummary[]) =>
    Array.from({ length: MIN_PLAYER_COUNTS[discipline] }, (_, index) => players[index]?.id ?? '');
  return { sideA: listPlayerIds(sideA), sideB: listPlayerIds(sideB) };
}

/** Returns only the edited sides, so that a concurrent edit of the other side survives; null if there are none. */
export function buildLineupChanges(
  initialValues: LineupValues,
  values: LineupValues,
): Omit<SetLineupRequest, 'version'> | null {
  const changedKeys = Object.values(LINEUP_KEYS).filter((key) => values[key].join() !== initialValues[key].join());
  if (changedKeys.length === 0) return null;
  return Object.fromEntries(changedKeys.map((key) => [key, values[key].filter(Boolean)]));
}
