import { useDroppable } from '@dnd-kit/core';
import type { BoardConflict, BoardMatch } from '@featherline/shared';
import { Box } from '@mantine/core';
import type { MouseEventHandler } from 'react';

import { isMovable, type Slot } from '../draft/draftChanges';
import { BoardCellButton, getCellPosition } from './BoardCellButton';
import { moveCellFocus } from './boardElements';
import classes from './BoardGrid.module.css';
import { convertToMinute, type DayLayout } from './boardLayout';

export const BOARD_DROPPABLE_ID = 'board';

export interface BoardInteraction {
  selectedMatch?: BoardMatch;
  draggedMatch?: BoardMatch;
  dropSlot?: Slot | null;
  onClick?: MouseEventHandler;
}

interface BoardGridProps extends BoardInteraction {
  layout: DayLayout;
  conflicts: BoardConflict[];
}

/** One day of the schedule, courts by time. */
export function BoardGrid({ layout, conflicts, selectedMatch, draggedMatch, dropSlot, onClick }: BoardGridProps) {
  const { setNodeRef } = useDroppable({ id: BOARD_DROPPABLE_ID });
  const conflictingIds = new Set(conflicts.map((conflict) => conflict.matchId));
  const originMinute = layout.startMinute;
  const dropMinute = dropSlot?.scheduledAt ? convertToMinute(dropSlot.scheduledAt) : null;

  return (
    <Box
      data-board
      role="application"
      aria-label="Courts by time"
      aria-description="Use the arrow keys to reach a match. Press Enter on it, then on a free slot, to move it."
      tabIndex={0}
      className={classes.scroller}
      data-has-selection={selectedMatch && isMovable(selectedMatch)}
      style={{ '--row-minutes': layout.rowMinutes, '--day-minutes': layout.endMinute - originMinute }}
      onKeyDown={moveCellFocus}
      onClick={onClick}
    >
      <div ref={setNodeRef} className={classes.grid}>
        <div aria-hidden className={classes.timeAxis}>
          <div className={classes.heading} />
          {layout.rows.map(({ startMinute, timeLabel }) => (
            <div key={startMinute} className={classes.time}>
              {timeLabel}
            </div>
          ))}
        </div>

        {layout.columns.map(({ court, cells }) => (
          <div key={court ?? ''} role="group" aria-label={court ?? 'No court'}>
            <div className={classes.heading}>{court ?? 'No court'}</div>
            <div className={classes.cells}>
              {cells.map((cell) => (
                <BoardCellButton
                  key={cell.match?.id ?? cell.startMinute}
                  {...cell}
                  court={court}
                  originMinute={originMinute}
                  hasConflict={cell.match && conflictingIds.has(cell.match.id)}
                  isSelected={cell.match && cell.match.id === selectedMatch?.id}
                  isDragged={cell.match && cell.match.id === draggedMatch?.id}
                />
              ))}
              {draggedMatch && dropMinute !== null && dropSlot?.court === court && (
                <div
                  data-drop-target
                  className={classes.dropTarget}
                  style={getCellPosition(dropMinute - originMinute, draggedMatch.durationMinutes)}
                />
              )}
            </div>
          </div>
        ))}
      </div>
    </Box>
  );
}
