import { type DrawSlotResponse, getEntrySide, type MatchSide } from '@featherline/shared';

export function getSlotSide(slot: DrawSlotResponse): MatchSide {
  return getEntrySide(slot.isBye ? { ...slot, placeholder: 'Bye' } : slot);
}

/** Returns the two slots that feed the first-round match at `matchPosition`. */
export function getFeederSlots(slots: DrawSlotResponse[], matchPosition: number): DrawSlotResponse[] {
  return slots.slice(matchPosition * 2 - 2, matchPosition * 2);
}
