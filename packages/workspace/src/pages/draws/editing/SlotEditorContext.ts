import { createContext, use } from 'react';

import type { LocatedSlot } from '@/components/draws/slots';
import type { MenuAction } from '@/components/ui';

interface SlotEditorState {
  selectedSlot: LocatedSlot | undefined;
  selectSlot: (slot: LocatedSlot) => void;
  listActions: (slot: LocatedSlot) => MenuAction[];
}

export const SlotEditorContext = createContext<SlotEditorState | null>(null);

export function useSlotEditor(): SlotEditorState {
  const state = use(SlotEditorContext);
  if (!state) throw new Error('useSlotEditor requires a SlotEditor ancestor');
  return state;
}
