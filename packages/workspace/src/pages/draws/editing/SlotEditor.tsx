import { type Active, type Announcements, DndContext, DragOverlay, pointerWithin, useDndContext } from '@dnd-kit/core';
import { type CategoryResponse, getErrorMessage } from '@featherline/shared';
import { Button } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';

import { formatSlotName, getSlotKey, getSlotReference, getSlotSide, type LocatedSlot } from '@/components/draws/slots';
import { SideLabel } from '@/components/matches/SideLabel';
import { useDragSensors } from '@/hooks/useDragSensors';
import { useSwapSlotsMutation } from '@/queries/draws';
import { showToast } from '@/utils/feedback';

import { SlotChangeDialog } from './SlotChangeDialog';
import { listSlotActions, type SlotChange } from './slotChanges';
import classes from './SlotEditor.module.css';
import { SlotEditorContext } from './SlotEditorContext';

// The default announcements would read out the slots' ids.
const ANNOUNCEMENTS: Announcements = {
  onDragStart: ({ active }) => `Moving ${formatSlotName(getDragSlot(active))}`,
  onDragOver: ({ over }) => (over ? `Over ${formatSlotName(getDragSlot(over))}` : undefined),
  onDragEnd: () => undefined,
  onDragCancel: () => 'Move cancelled',
};

interface SlotEditorProps {
  category: CategoryResponse;
  isPublished: boolean;
  children: ReactNode;
}

/** Swaps the slots of the `SlotList`s inside it: at once in a draft, and after a preview in a published draw. */
export function SlotEditor({ category, isPublished, children }: SlotEditorProps) {
  const [selectedSlot, setSelectedSlot] = useState<LocatedSlot>();
  const [change, setChange] = useState<SlotChange>();
  const swapMutation = useSwapSlotsMutation(category);
  const sensors = useDragSensors();
  const clearSelection = () => setSelectedSlot(undefined);
  useHotkeys([['Escape', clearSelection, { preventDefault: false }]]);

  function swapSlots(slot: LocatedSlot, otherSlot: LocatedSlot) {
    clearSelection();
    if (getSlotKey(slot) === getSlotKey(otherSlot) || swapMutation.isPending) return;
    if (isPublished) return setChange({ kind: 'swap', slot, otherSlot });

    const body = { first: getSlotReference(slot), second: getSlotReference(otherSlot) };
    swapMutation.mutate(
      { params: { path: { categoryId: category.id } }, body },
      {
        onSuccess: () => showToast(`Swapped ${formatSlotName(slot)} and ${formatSlotName(otherSlot)}`),
        onError: (error) => showToast(getErrorMessage(error), 'danger'),
      },
    );
  }

  function selectSlot(slot: LocatedSlot) {
    if (selectedSlot) swapSlots(selectedSlot, slot);
    else if (!swapMutation.isPending) setSelectedSlot(slot);
  }

  const listActions = (slot: LocatedSlot) => (isPublished ? listSlotActions(slot, setChange) : []);

  return (
    <SlotEditorContext value={{ selectedSlot, selectSlot, listActions }}>
      <DndContext
        sensors={sensors}
        collisionDetection={pointerWithin}
        accessibility={{ announcements: ANNOUNCEMENTS }}
        onDragEnd={({ active, over }) => over && swapSlots(getDragSlot(active), getDragSlot(over))}
      >
        {children}
        <DragOverlay dropAnimation={null}>
          <DraggedSlot />
        </DragOverlay>
      </DndContext>

      <div role="status" className={classes.status}>
        {swapMutation.isPending && 'Swapping…'}
        {selectedSlot && (
          <>
            Choose who swaps with {formatSlotName(selectedSlot)}
            <Button variant="light" size="xs" flex="none" onClick={clearSelection}>
              Cancel
            </Button>
          </>
        )}
      </div>
      {change && <SlotChangeDialog category={category} change={change} onClose={() => setChange(undefined)} />}
    </SlotEditorContext>
  );
}

function DraggedSlot() {
  const { active } = useDndContext();
  return <div className={classes.overlay}>{active && <SideLabel side={getSlotSide(getDragSlot(active))} />}</div>;
}

function getDragSlot({ data }: Pick<Active, 'data'>): LocatedSlot {
  return data.current as LocatedSlot;
}
