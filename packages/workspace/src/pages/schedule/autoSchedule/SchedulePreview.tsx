import type { ScheduleBoardResponse, ScheduleJobResult } from '@featherline/shared';

import { QueryState } from '@/components/ui';
import { useSchedulePreviewQuery } from '@/queries/schedule';

import { BoardGrid } from '../board/BoardGrid';
import { BoardSkeleton } from '../board/BoardSkeleton';
import { BoardView } from '../board/BoardView';
import { useBoardView } from '../board/useBoardView';
import { ConflictList } from '../panels/ConflictList';
import { UnscheduledList } from '../panels/UnscheduledList';
import { JobResultPanel } from './JobResultPanel';

export function SchedulePreview({ jobId, result }: { jobId: string; result: ScheduleJobResult }) {
  return (
    <QueryState
      query={useSchedulePreviewQuery(jobId)}
      skeleton={<BoardSkeleton />}
      errorTitle="Couldn’t load the proposal"
    >
      {(board) => <PreviewBoard board={board} result={result} />}
    </QueryState>
  );
}

function PreviewBoard({ board, result }: { board: ScheduleBoardResponse; result: ScheduleJobResult }) {
  const view = useBoardView(board, 'aside');

  const aside = (
    <>
      <JobResultPanel board={board} result={result} />
      {board.conflicts.length > 0 && (
        <ConflictList board={board} onShow={(match) => view.revealMatch(match.id, match)} />
      )}
      {result.unscheduledCount > 0 && <UnscheduledList matches={board.matches} />}
    </>
  );
  return (
    <BoardView board={board} view={view} asideLabel="Result" aside={aside}>
      <BoardGrid layout={view.layout} conflicts={board.conflicts} />
    </BoardView>
  );
}
