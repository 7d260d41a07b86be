import { useDraggable, useDroppable } from '@dnd-kit/core';
import { joinDetails } from '@featherline/shared';
import { UnstyledButton } from '@mantine/core';

import { formatSlotName, getSlotKey, getSlotSide, type LocatedSlot } from '@/components/draws/slots';
import { formatClubNames } from '@/components/entries/entryLabels';
import { SideLabel } from '@/components/matches/SideLabel';
import { ActionMenu } from '@/components/ui';

import { useSlotEditor } from './SlotEditorContext';
import classes from './SlotList.module.css';

export function SlotList({ slots }: { slots: LocatedSlot[] }) {
  return (
    <div className={classes.list}>
      {slots.map((slot) => (
        <SlotRow key={slot.position} slot={slot} />
      ))}
    </div>
  );
}

function SlotRow({ slot }: { slot: LocatedSlot }) {
  const { selectedSlot, selectSlot, listActions } = useSlotEditor();
  const id = getSlotKey(slot);
  const { setNodeRef: setDraggableRef, listeners, isDragging } = useDraggable({ id, data: slot });
  const { setNodeRef: setDroppableRef, isOver } = useDroppable({ id, data: slot });

  const isSelected = selectedSlot !== undefined && getSlotKey(selectedSlot) === id;
  const name = formatSlotName(slot);
  const actions = listActions(slot);
  const clubNames = formatClubNames(slot.players.map((player) => player.clubName));

  return (
    <div ref={setDroppableRef} className={classes.row} data-active={isSelected || isOver} data-dragging={isDragging}>
      <UnstyledButton
        {...listeners}
        ref={setDraggableRef}
        className={classes.slot}
        aria-label={`Position ${slot.position}: ${name}${slot.isWithdrawn ? ', withdrawn' : ''}`}
        aria-pressed={isSelected}
        onClick={() => selectSlot(slot)}
      >
        <span className={classes.position}>{slot.position}</span>
        <SideLabel
          side={getSlotSide(slot)}
          isMuted={slot.isWithdrawn}
          detail={joinDetails(slot.isWithdrawn && 'Withdrawn', !slot.teamName && clubNames)}
        />
      </UnstyledButton>
      {actions.length > 0 && <ActionMenu label={`Change ${name}`} actions={actions} />}
    </div>
  );
}
