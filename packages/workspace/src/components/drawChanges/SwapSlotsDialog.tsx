import { formatSlotName, getSlotReference, type LocatedSlot } from '@/components/draws/slots';
import { useSwapPreviewQuery } from '@/queries/drawChanges';
import { type CategoryReference, useSwapSlotsMutation } from '@/queries/draws';

import { ConfirmChangeDialog } from './ConfirmChangeDialog';

interface SwapSlotsDialogProps {
  category: CategoryReference;
  first: LocatedSlot;
  second: LocatedSlot;
  onClose: () => void;
}

export function SwapSlotsDialog({ category, first, second, onClose }: SwapSlotsDialogProps) {
  const body = { first: getSlotReference(first), second: getSlotReference(second) };
  const previewQuery = useSwapPreviewQuery(category.id, body);
  const swapSlots = useSwapSlotsMutation(category);

  return (
    <ConfirmChangeDialog
      title="Swap these positions?"
      description={`${formatSlotName(first)} and ${formatSlotName(second)} change places in the published draw.`}
      confirmLabel="Swap"
      previewQuery={previewQuery}
      mutation={swapSlots}
      onConfirm={() =>
        swapSlots.mutate({ params: { path: { categoryId: category.id } }, body }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}
