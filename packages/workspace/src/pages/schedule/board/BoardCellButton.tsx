import { type CSSProperties, memo } from 'react';

import { isMovable } from '../draft/draftChanges';
import { describeCell } from '../scheduleLabels';
import classes from './BoardGrid.module.css';
import { type BoardCell, convertToInstant } from './boardLayout';
import { BoardMatchCard } from './BoardMatchCard';

interface BoardCellButtonProps extends BoardCell {
  court: string | null;
  /** The minute at the top of the board. */
  originMinute: number;
  hasConflict?: boolean;
  isSelected?: boolean;
  isDragged?: boolean;
}

export function getCellPosition(offsetMinutes: number, minutes: number, laneIndex = 0, laneCount = 1): CSSProperties {
  return {
    top: `calc(${offsetMinutes} * var(--minute-height))`,
    height: `calc(${minutes} * var(--minute-height))`,
    left: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount}%`,
  };
}

/** Every prop is a primitive, or a match that keeps its identity until it changes. */
export const BoardCellButton = memo(function BoardCellButton(props: BoardCellButtonProps) {
  const { match, startMinute, endMinute, originMinute, laneIndex, laneCount, court, hasConflict } = props;
  const description = describeCell(props, court, hasConflict);

  return (
    <button
      type="button"
      tabIndex={-1}
      aria-label={description}
      aria-pressed={props.isSelected}
      title={match && description}
      className={classes.cell}
      style={getCellPosition(startMinute - originMinute, endMinute - startMinute, laneIndex, laneCount)}
      data-match-id={match?.id}
      data-status={match?.status}
      data-accepts-match={!match || isMovable(match)}
      data-scheduled-at={convertToInstant(startMinute)}
      data-court={court}
      data-dragged={props.isDragged}
    >
      {match ? (
        <BoardMatchCard match={match} hasConflict={hasConflict} />
      ) : (
        <span className={classes.freeSlot}>{props.timeLabel}</span>
      )}
    </button>
  );
});
