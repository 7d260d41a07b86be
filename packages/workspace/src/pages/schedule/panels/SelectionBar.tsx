import {
  type BoardMatch,
  type DraftChange,
  formatDateTime,
  joinDetails,
  type ScheduleBoardResponse,
} from '@featherline/shared';
import { Button, Group } from '@mantine/core';
import { useDisclosure, useHotkeys } from '@mantine/hooks';
import { mdiClose } from '@mdi/js';

import { IconButton, RowText } from '@/components/ui';

import { buildChange, isMovable, NO_SLOT, type Slot } from '../draft/draftChanges';
import { formatMatchState, formatMatchTitle } from '../scheduleLabels';
import { MoveMatchDialog } from './MoveMatchDialog';
import classes from './SelectionBar.module.css';

interface SelectionBarProps {
  match: BoardMatch;
  board: ScheduleBoardResponse;
  onMove: (slot: Slot) => void;
  onChange: (changes: DraftChange[]) => void;
  onClose: () => void;
}

/** The selected match and what can be done with it. */
export function SelectionBar({ match, board, onMove, onChange, onClose }: SelectionBarProps) {
  const [isDialogOpen, dialog] = useDisclosure();
  useHotkeys(isDialogOpen ? [] : [['Escape', onClose, { preventDefault: false }]]);

  const detail = joinDetails(
    match.scheduledAt && formatDateTime(match.scheduledAt, board.settings.timeZone),
    match.court,
    formatMatchState(match),
    isMovable(match) ? 'Choose a free slot to move it' : 'It can no longer be moved',
  );

  return (
    <section aria-label="Selected match" className={classes.bar}>
      <RowText title={formatMatchTitle(match)} detail={detail} />
      {isMovable(match) && (
        <Group gap={6} className={classes.actions}>
          <Button px="sm" onClick={dialog.open}>
            Move to…
          </Button>
          {match.scheduledAt && match.court && (
            <Button
              variant="light"
              px="sm"
              title="Auto-schedule leaves a pinned match where it is"
              onClick={() => onChange([{ ...buildChange(match), isPinned: !match.isPinned }])}
            >
              {match.isPinned ? 'Unpin' : 'Pin'}
            </Button>
          )}
          {match.scheduledAt && (
            <Button variant="light" px="sm" onClick={() => onMove(NO_SLOT)}>
              Unschedule
            </Button>
          )}
        </Group>
      )}
      <IconButton label="Deselect" icon={mdiClose} onClick={onClose} />
      {isDialogOpen && <MoveMatchDialog match={match} board={board} onMove={onMove} onClose={dialog.close} />}
    </section>
  );
}
