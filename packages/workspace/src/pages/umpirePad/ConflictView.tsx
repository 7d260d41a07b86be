import { getMatchStatusLabel, type UmpirePadResponse } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiAlertOutline, mdiCellphoneLink, mdiFlagCheckered } from '@mdi/js';

import {
  adoptSnapshot,
  getScoredMatch,
  hasEnteredResult,
  hasUnsentChanges,
  type PadState,
  takeOverScoring,
} from '@/rules/padState';
import { dispatchPadAction } from '@/store/padSync';

import { DeskLinkButton, ScoreCard, SummaryLayout } from './SummaryLayout';
import { confirmRallyDiscard } from './unsentChanges';

interface ConflictViewProps {
  pad: PadState;
  snapshot: UmpirePadResponse;
}

/** Shown in place of the pad while the saved score is someone else's. */
export function ConflictView({ pad, snapshot }: ConflictViewProps) {
  const { match, rallyLog } = snapshot;
  if (hasUnsentChanges(pad)) return <ScoreChoice pad={pad} snapshot={snapshot} />;

  if (hasEnteredResult(snapshot)) {
    return (
      <SummaryLayout
        icon={mdiFlagCheckered}
        title="This match has a result"
        message="If it’s wrong, ask the match desk to correct it."
      >
        <ScoreCard label={getMatchStatusLabel(match).label} match={match} />
        <DeskLinkButton match={match} />
      </SummaryLayout>
    );
  }

  return (
    <SummaryLayout
      icon={mdiCellphoneLink}
      title={match.winner ? 'Another device scored this match' : 'Another device is scoring this match'}
      message="If you take over, you carry on from its score and the other device stops."
    >
      <ScoreCard label="Current score" match={match} />
      <Button
        size="md"
        onClick={() => dispatchPadAction(match.id, (storedPad) => takeOverScoring(storedPad, snapshot, rallyLog.games))}
      >
        Take over scoring
      </Button>
      <DeskLinkButton match={match} variant="light" />
    </SummaryLayout>
  );
}

function describeConflict(snapshot: UmpirePadResponse): string {
  if (hasEnteredResult(snapshot)) {
    return 'The match desk entered a result before your rallies arrived. To use yours, ask the desk to clear it.';
  }
  return `${snapshot.deviceId ? 'Another device' : 'The match desk'} changed this match before your rallies arrived.`;
}

function ScoreChoice({ pad, snapshot }: ConflictViewProps) {
  const matchId = pad.match.id;

  async function handleDiscard() {
    if (!(await confirmRallyDiscard(pad))) return;
    dispatchPadAction(matchId, (storedPad, deviceId) =>
      adoptSnapshot(storedPad, storedPad.conflict ?? snapshot, deviceId),
    );
  }

  function handleTakeover() {
    dispatchPadAction(matchId, (storedPad) => takeOverScoring(storedPad, snapshot, storedPad.games));
  }

  return (
    <SummaryLayout
      icon={mdiAlertOutline}
      tone="warning"
      title="Which score is right?"
      message={describeConflict(snapshot)}
    >
      <ScoreCard label="Saved score" match={snapshot.match}>
        <Button variant="light" size="md" onClick={handleDiscard}>
          Use the saved score
        </Button>
      </ScoreCard>
      <ScoreCard label="This pad" match={getScoredMatch(pad)}>
        <Button variant="light" size="md" disabled={hasEnteredResult(snapshot)} onClick={handleTakeover}>
          Use this pad’s score
        </Button>
      </ScoreCard>
    </SummaryLayout>
  );
}
