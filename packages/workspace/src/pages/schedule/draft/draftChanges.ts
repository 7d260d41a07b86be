import type { BoardMatch, DraftChange, MatchScheduleRequest, ScheduleBoardResponse } from '@featherline/shared';

/** A start time and a court. Both are null for "Not scheduled". */
export type Slot = MatchScheduleRequest;

export const NO_SLOT: Slot = { scheduledAt: null, court: null };

export function isMovable(match: BoardMatch): boolean {
  return match.status === 'scheduled' && !match.calledAt;
}

export function isSameSlot(first: Slot, second: Slot): boolean {
  const getTimestamp = ({ scheduledAt }: Slot) => scheduledAt && Date.parse(scheduledAt);
  return first.court === second.court && getTimestamp(first) === getTimestamp(second);
}

export function findSwapPartner(matches: BoardMatch[], match: BoardMatch, slot: Slot): BoardMatch | undefined {
  if (!slot.scheduledAt || !slot.court) return undefined;
  return matches.find((other) => other.id !== match.id && isMovable(other) && isSameSlot(other, slot));
}

export function buildChange(match: BoardMatch, { scheduledAt, court }: Slot = match): DraftChange {
  return { matchId: match.id, scheduledAt, court, isPinned: match.isPinned && Boolean(scheduledAt && court) };
}

/** A match that already starts in `slot` gets the slot that `match` leaves. */
export function buildMoveChanges(matches: BoardMatch[], match: BoardMatch, slot: Slot): DraftChange[] {
  if (isSameSlot(match, slot)) return [];
  const swapPartner = findSwapPartner(matches, match, slot);
  return [buildChange(match, slot), ...(swapPartner ? [buildChange(swapPartner, match)] : [])];
}

function isApplied(change: DraftChange, match: BoardMatch): boolean {
  return isSameSlot(change, match) && change.isPinned === match.isPinned;
}

/** Returns the changes that turn `board` back into `previousBoard`. */
export function buildUndoStep(previousBoard: ScheduleBoardResponse, board: ScheduleBoardResponse): DraftChange[] {
  const matchesById = new Map(board.matches.map((match) => [match.id, match]));
  return previousBoard.matches.flatMap((previousMatch) => {
    const match = matchesById.get(previousMatch.id);
    const change = buildChange(previousMatch);
    return match && !isApplied(change, match) ? [change] : [];
  });
}

/** Predicts the server's response, apart from new conflicts. A match without a change keeps its identity. */
export function applyDraftChanges(board: ScheduleBoardResponse, changes: DraftChange[]): ScheduleBoardResponse {
  const changesById = new Map(changes.map((change) => [change.matchId, change]));
  const movedIds = new Set<string | null>();

  const matches = board.matches.map((match) => {
    const change = changesById.get(match.id);
    if (!change || isApplied(change, match)) return match;
    if (!isSameSlot(match, change)) movedIds.add(match.id);

    const { scheduledAt, court, isPinned } = change;
    const isChanged = match.isChanged || movedIds.has(match.id);
    return { ...match, scheduledAt, court, isChanged, isPinned: isPinned ?? match.isPinned };
  });

  return {
    ...board,
    matches,
    summary: { ...board.summary, unpublishedChangeCount: matches.filter((match) => match.isChanged).length },
    conflicts: board.conflicts.filter(
      ({ matchId, otherMatchId }) => !movedIds.has(matchId) && !movedIds.has(otherMatchId),
    ),
  };
}
