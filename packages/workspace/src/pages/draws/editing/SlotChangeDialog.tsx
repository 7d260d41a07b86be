import type { CategoryResponse } from '@featherline/shared';
import { mdiAccountArrowLeftOutline, mdiAccountRemoveOutline, mdiAccountSwitchOutline } from '@mdi/js';

import { PromoteReserveDialog } from '@/components/drawChanges/PromoteReserveDialog';
import { ReplacePlayerDialog } from '@/components/drawChanges/ReplacePlayerDialog';
import { SwapSlotsDialog } from '@/components/drawChanges/SwapSlotsDialog';
import { WithdrawEntryDialog } from '@/components/drawChanges/WithdrawEntryDialog';
import { formatSlotName, type LocatedSlot } from '@/components/draws/slots';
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

interface SlotChangeDialogProps {
  category: CategoryResponse;
  change: SlotChange;
  onClose: () => void;
}

export function SlotChangeDialog({ category, change, onClose }: SlotChangeDialogProps) {
  const { slot } = change;
  switch (change.kind) {
    case 'swap':
      return <SwapSlotsDialog category={category} first={slot} second={change.otherSlot} onClose={onClose} />;
    case 'promote':
      return <PromoteReserveDialog category={category} initialSlot={slot} onClose={onClose} />;
    case 'replace':
      return <ReplacePlayerDialog entryId={change.entryId} players={slot.players} onClose={onClose} />;
    case 'withdraw':
      return <WithdrawEntryDialog entryId={change.entryId} entryName={formatSlotName(slot)} onClose={onClose} />;
  }
}
