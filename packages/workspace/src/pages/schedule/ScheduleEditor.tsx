import type { BoardMatch, ScheduleBoardResponse } from '@featherline/shared';
import { type MouseEvent, useState } from 'react';

import { Banner, Page } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';

import { findMatchElement, readSlot } from './board/boardElements';
import { BoardGrid } from './board/BoardGrid';
import { BoardView } from './board/BoardView';
import { MatchDragArea } from './board/MatchDragArea';
import { useBoardView } from './board/useBoardView';
import { BoardToolbar } from './BoardToolbar';
import { buildMoveChanges, isMovable, type Slot } from './draft/draftChanges';
import { useDraftEditor } from './draft/useDraftEditor';
import { ConflictList } from './panels/ConflictList';
import { SelectionBar } from './panels/SelectionBar';
import { UnscheduledList } from './panels/UnscheduledList';
import { ScheduleActions } from './ScheduleActions';

export function ScheduleEditor({ savedBoard }: { savedBoard: ScheduleBoardResponse }) {
  const event = useManagedEvent();
  const { board, canUndo, editDraft, undoLastEdit } = useDraftEditor(event.id, savedBoard);
  const view = useBoardView(board, board.summary.scheduledCount === 0 ? 'aside' : 'board');
  const [selectedMatchId, setSelectedMatchId] = useState<string>();

  const { matches, summary } = board;
  const selectedMatch = matches.find((match) => match.id === selectedMatchId);
  const taskCount = summary.conflictCount + summary.matchCount - summary.scheduledCount;

  function selectMatch(match: BoardMatch) {
    setSelectedMatchId(match.id);
    view.revealMatch(match.id, match);
  }

  function moveMatch(match: BoardMatch, slot: Slot) {
    editDraft(buildMoveChanges(matches, match, slot));
    setSelectedMatchId(undefined);
    view.revealMatch(match.id, slot);
  }

  function handleBoardClick({ target }: MouseEvent) {
    const matchId = findMatchElement(target)?.dataset.matchId;
    const slot = readSlot(target);
    if (matchId) setSelectedMatchId(matchId === selectedMatchId ? undefined : matchId);
    else if (slot && selectedMatch && isMovable(selectedMatch)) moveMatch(selectedMatch, slot);
  }

  function renderAside(isDropTarget: boolean) {
    return (
      <>
        {summary.scheduledCount === 0 ? (
          <Banner message="Start with Auto-schedule, or choose a match and then a slot on the board." />
        ) : (
          <ConflictList board={board} onShow={selectMatch} onMove={moveMatch} />
        )}
        <UnscheduledList
          matches={matches}
          selectedMatchId={selectedMatchId}
          isDropTarget={isDropTarget}
          onSelect={selectMatch}
        />
      </>
    );
  }

  return (
    <Page
      title="Schedule"
      caption={event.name}
      actions={<ScheduleActions board={board} canUndo={canUndo} onUndo={undoLastEdit} />}
    >
      <MatchDragArea matches={matches} onDrop={moveMatch}>
        {(drag) => (
          <BoardView
            board={board}
            view={view}
            toolbar={<BoardToolbar board={board} />}
            asideLabel={`To do (${taskCount})`}
            aside={renderAside(drag.dropSlot?.scheduledAt === null)}
          >
            <BoardGrid
              {...drag}
              layout={view.layout}
              conflicts={board.conflicts}
              selectedMatch={selectedMatch}
              onClick={handleBoardClick}
            />
            {selectedMatch && !drag.draggedMatch && (
              <SelectionBar
                match={selectedMatch}
                board={board}
                onMove={(slot) => moveMatch(selectedMatch, slot)}
                onChange={editDraft}
                onClose={() => setSelectedMatchId(undefined)}
              />
            )}
          </BoardView>
        )}
      </MatchDragArea>
    </Page>
  );
}
