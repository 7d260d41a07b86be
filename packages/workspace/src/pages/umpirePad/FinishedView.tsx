import { formatSideName, getMatchSide, type Side } from '@featherline/shared';
import { mdiTrophyOutline } from '@mdi/js';

import { getScoredMatch, hasUnsentChanges, type PadState } from '@/rules/padState';

import { DeskLinkButton, ScoreCard, SummaryLayout } from './SummaryLayout';
import { UndoButton } from './UndoButton';

export function FinishedView({ pad, winner }: { pad: PadState; winner: Side }) {
  const isSent = !hasUnsentChanges(pad);

  return (
    <SummaryLayout
      icon={mdiTrophyOutline}
      title={`Match won by ${formatSideName(getMatchSide(pad.match, winner), ' and ')}`}
      message={isSent ? 'The match desk has the result.' : 'Keep this page open until the result has been sent.'}
    >
      <ScoreCard match={getScoredMatch(pad)} />
      <UndoButton pad={pad} size="md" />
      {isSent && <DeskLinkButton match={pad.match} />}
    </SummaryLayout>
  );
}
