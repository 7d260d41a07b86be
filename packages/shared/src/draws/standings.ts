import type { StandingResponse, TieBreak } from '../api/schema.generated';

const TIE_BREAK_LABELS: Record<TieBreak, string> = {
  head_to_head: 'On head-to-head',
  rubber_difference: 'On rubber difference',
  game_difference: 'On game difference',
  point_difference: 'On point difference',
  lot: 'By lot',
};

/** Says why an entry has its rank, when wins alone do not. */
export function formatStandingNote({ isWithdrawn, isExcluded, decidedBy, played }: StandingResponse): string | null {
  if (isWithdrawn) return 'Withdrawn';
  if (isExcluded) return 'Did not finish the group';
  return decidedBy && played > 0 ? TIE_BREAK_LABELS[decidedBy] : null;
}

/** "+10", "0" or "−18" */
export function formatDifference(wonCount: number, lostCount: number): string {
  if (wonCount === lostCount) return '0';
  return `${wonCount > lostCount ? '+' : '−'}${Math.abs(wonCount - lostCount)}`;
}
