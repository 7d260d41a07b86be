import {
  type DrawResponse,
  type DrawSlotResponse,
  formatSideName,
  getEntrySide,
  type MatchSide,
  type SlotReference,
} from '@featherline/shared';

export const MIN_DRAW_ENTRY_COUNT = 2;

export type LocatedSlot = DrawSlotResponse & SlotReference;

export function listSlots(draw: DrawResponse): LocatedSlot[] {
  return draw.slots.map((slot) => ({ ...slot, drawId: draw.id }));
}

export function getSlotReference({ drawId, position }: SlotReference): SlotReference {
  return { drawId, position };
}

export function getSlotKey({ drawId, position }: SlotReference): string {
  return `${drawId}/${position}`;
}

export function getSlotSide(slot: DrawSlotResponse): MatchSide {
  return getEntrySide(slot.isBye ? { ...slot, placeholder: 'Bye' } : slot);
}

export function formatSlotName(slot: DrawSlotResponse): string {
  return formatSideName(getSlotSide(slot));
}

/** Returns the two slots that feed the first-round match at `matchPosition`. */
export function getFeederSlots(slots: LocatedSlot[], matchPosition: number): LocatedSlot[] {
  return slots.slice(matchPosition * 2 - 2, matchPosition * 2);
}
