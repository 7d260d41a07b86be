import type { DraftChange, ScheduleBoardResponse } from '@featherline/shared';
import { notifyManager } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { formatMatchCount } from '@/components/matches/matchLabels';
import { useChangeDraftMutation } from '@/queries/schedule';
import { pushUndoStep, removeUndoStep, useScheduleHistoryStore } from '@/store/scheduleHistory';
import { showToast } from '@/utils/feedback';

import { applyDraftChanges, buildUndoStep, isMovable } from './draftChanges';

/** Returns `savedBoard` with the unanswered requests applied, so a refused edit rolls back without affecting others. */
export function useDraftEditor(eventId: string, savedBoard: ScheduleBoardResponse) {
  const [pendingEdits, setPendingEdits] = useState<DraftChange[][]>([]);
  const board = useMemo(() => pendingEdits.reduce(applyDraftChanges, savedBoard), [pendingEdits, savedBoard]);
  const lastUndoStep = useScheduleHistoryStore((stacks) => stacks[eventId]?.at(-1));
  const changeDraft = useChangeDraftMutation(eventId);

  function sendChanges(changes: DraftChange[], onError: () => void) {
    const removePendingEdit = () => setPendingEdits((edits) => edits.filter((edit) => edit !== changes));

    setPendingEdits((edits) => [...edits, changes]);
    void changeDraft
      .mutateAsync({ params: { path: { eventId } }, body: { changes } })
      .catch(onError)
      // Queued behind the notification that updates `savedBoard`, or the match would return to its old slot for a frame.
      .finally(() => notifyManager.schedule(removePendingEdit));
  }

  function editDraft(changes: DraftChange[]) {
    if (changes.length === 0) return;
    const undoStep = buildUndoStep(board, applyDraftChanges(board, changes));
    pushUndoStep(eventId, undoStep);
    sendChanges(changes, () => removeUndoStep(eventId, undoStep));
  }

  function undoLastEdit() {
    if (!lastUndoStep) return;
    removeUndoStep(eventId, lastUndoStep);

    const movableIds = new Set(board.matches.filter(isMovable).map((match) => match.id));
    const changes = lastUndoStep.filter((change) => movableIds.has(change.matchId));
    if (changes.length === 0) return showToast('That match can no longer be moved', 'warning');

    sendChanges(changes, () => pushUndoStep(eventId, changes));
    showToast(`Undid the last change to ${formatMatchCount(changes.length)}`);
  }

  return { board, canUndo: lastUndoStep !== undefined, editDraft, undoLastEdit };
}
