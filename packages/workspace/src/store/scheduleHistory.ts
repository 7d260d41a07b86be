import type { DraftChange } from '@featherline/shared';
import { create } from 'zustand';

/** The changes that reverse one action on the schedule board. */
type UndoStep = DraftChange[];

/** Each event's undo stack, by event id. It outlives navigation, but not a reload. */
export const useScheduleHistoryStore = create<Record<string, UndoStep[]>>(() => ({}));

function updateUndoStack(eventId: string, update: (steps: UndoStep[]) => UndoStep[]): void {
  useScheduleHistoryStore.setState((stacks) => ({ [eventId]: update(stacks[eventId] ?? []) }));
}

export function pushUndoStep(eventId: string, step: UndoStep): void {
  if (step.length > 0) updateUndoStack(eventId, (steps) => [...steps, step]);
}

export function removeUndoStep(eventId: string, step: UndoStep): void {
  updateUndoStack(eventId, (steps) => steps.filter((otherStep) => otherStep !== step));
}

export function clearUndoStack(eventId: string): void {
  updateUndoStack(eventId, () => []);
}
