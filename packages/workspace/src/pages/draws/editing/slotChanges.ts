import { mdiAccountArrowLeftOutline, mdiAccountRemoveOutline, mdiAccountSwitchOutline } from '@mdi/js';

import type { LocatedSlot } from '@/components/draws/slots';
import type { MenuAction } from '@/components/ui';

export type SlotChange = { slot: LocatedSlot } & (
  { kind: 'swap'; otherSlot: LocatedSlot } | { kind: 'promote' } | { kind: 'withdraw' | 'replace'; entryId: string }
);

export function listSlotActions(slot: LocatedSlot, startChange: (change: SlotChange) => void): MenuAction[] {
  const actions: MenuAction[] = [];
  if (slot.placeholder === null) {
    const onClick = () => startChange({ kind: 'promote', slot });
    actions.push({ label: 'Bring in a reserve', icon: mdiAccountArrowLeftOutline, onClick });
  }

  const { entryId } = slot;
  if (entryId === null || slot.isWithdrawn) return actions;

  if (slot.players.length > 1) {
    const onClick = () => startChange({ kind: 'replace', slot, entryId });
    actions.push({ label: 'Replace a player', icon: mdiAccountSwitchOutline, onClick });
  }
  const onClick = () => startChange({ kind: 'withdraw', slot, entryId });
  return [...actions, { label: 'Withdraw', icon: mdiAccountRemoveOutline, isDestructive: true, onClick }];
}
