import {
  type Announcements,
  type CollisionDetection,
  DndContext,
  type DragMoveEvent,
  DragOverlay,
  useDraggable,
} from '@dnd-kit/core';
import type { BoardMatch } from '@featherline/shared';
import { type ReactNode, type SyntheticEvent, useRef, useState } from 'react';

import { useDragSensors } from '@/hooks/useDragSensors';

import { isMovable, isSameSlot, type Slot } from '../draft/draftChanges';
import { findMatchElement, readSlot } from './boardElements';
import { BOARD_DROPPABLE_ID, type BoardInteraction } from './BoardGrid';
import { BoardMatchCard } from './BoardMatchCard';
import classes from './MatchDragArea.module.css';

const AUTO_SCROLL_OPTIONS = { threshold: { x: 0.05, y: 0.1 } };

// The moved match receives focus, so a screen reader reads its new time and court from its label.
const ANNOUNCEMENTS: Announcements = {
  onDragStart: () => 'Moving the match',
  onDragOver: () => undefined,
  onDragEnd: () => undefined,
  onDragCancel: () => 'Move cancelled',
};

/** dnd-kit scrolls the ancestors of the droppable that is named here. */
const detectSlot: CollisionDetection = ({ pointerCoordinates }) => {
  const slot = pointerCoordinates && readSlot(document.elementFromPoint(pointerCoordinates.x, pointerCoordinates.y));
  return slot ? [{ id: slot.scheduledAt ? BOARD_DROPPABLE_ID : 'unscheduled', data: { slot } }] : [];
};

function getDropSlot({ collisions }: DragMoveEvent): Slot | null {
  return collisions?.[0]?.data?.slot ?? null;
}

interface MatchDragAreaProps {
  matches: BoardMatch[];
  onDrop: (match: BoardMatch, slot: Slot) => void;
  children: (drag: Pick<BoardInteraction, 'draggedMatch' | 'dropSlot'>) => ReactNode;
}

/**
 * Makes every movable match inside it draggable. dnd-kit renders all users of its hooks during a drag, so there is
 * one draggable, which adopts the pressed element, and one droppable.
 */
export function MatchDragArea({ matches, onDrop, children }: MatchDragAreaProps) {
  const pressedMatchIdRef = useRef<string>(undefined);
  const [draggedMatchId, setDraggedMatchId] = useState<string>();
  const [dropSlot, setDropSlot] = useState<Slot | null>(null);
  const sensors = useDragSensors();
  const draggedMatch = matches.find((match) => match.id === draggedMatchId);

  function updateDropSlot(event: DragMoveEvent) {
    const slot = getDropSlot(event);
    if (!slot || !dropSlot || !isSameSlot(slot, dropSlot)) setDropSlot(slot);
  }

  function endDrag(slot: Slot | null) {
    if (draggedMatch && slot) onDrop(draggedMatch, slot);
    setDraggedMatchId(undefined);
    setDropSlot(null);
  }

  return (
    <DndContext
      sensors={sensors}
      autoScroll={AUTO_SCROLL_OPTIONS}
      collisionDetection={detectSlot}
      accessibility={{ announcements: ANNOUNCEMENTS }}
      onDragStart={() => setDraggedMatchId(pressedMatchIdRef.current)}
      onDragMove={updateDropSlot}
      onDragEnd={(event) => endDrag(getDropSlot(event))}
      onDragCancel={() => endDrag(null)}
    >
      <SharedDraggable matches={matches} onPress={(match) => (pressedMatchIdRef.current = match.id)}>
        {children({ draggedMatch, dropSlot })}
      </SharedDraggable>
      <DragOverlay className={classes.overlay} dropAnimation={null}>
        {draggedMatch && <BoardMatchCard match={draggedMatch} />}
      </DragOverlay>
    </DndContext>
  );
}

interface SharedDraggableProps {
  matches: BoardMatch[];
  onPress: (match: BoardMatch) => void;
  children: ReactNode;
}

function SharedDraggable({ matches, onPress, children }: SharedDraggableProps) {
  const { listeners, setNodeRef } = useDraggable({ id: 'match' });

  function forwardPress(listenerName: 'onMouseDown' | 'onTouchStart', event: SyntheticEvent) {
    const element = findMatchElement(event.target);
    const match = matches.find(({ id }) => id === element?.dataset.matchId);
    if (!match || !isMovable(match)) return;

    setNodeRef(element);
    onPress(match);
    listeners?.[listenerName]?.(event);
  }

  return (
    <div
      className={classes.area}
      onMouseDown={(event) => forwardPress('onMouseDown', event)}
      onTouchStart={(event) => forwardPress('onTouchStart', event)}
    >
      {children}
    </div>
  );
}
