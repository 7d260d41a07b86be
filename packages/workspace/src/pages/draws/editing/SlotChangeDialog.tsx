import type { CategoryResponse } from '@featherline/shared';

import { PromoteReserveDialog } from '@/components/drawChanges/PromoteReserveDialog';
import { ReplacePlayerDialog } from '@/components/drawChanges/ReplacePlayerDialog';
import { SwapSlotsDialog } from '@/components/drawChanges/SwapSlotsDialog';
import { WithdrawEntryDialog } from '@/components/drawChanges/WithdrawEntryDialog';
import { formatSlotName } from '@/components/draws/slots';

import type { SlotChange } from './slotChanges';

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
