import {
  formatCount,
  joinDetails,
  type NextMatchResponse,
  type PlayerSummary,
  type SessionResponse,
  type SuggestionReason,
} from '@featherline/shared';
import { useState } from 'react';

import { swapPlayers } from '@/components/sessions/lineUp';
import { LineUpGrid } from '@/components/sessions/LineUpGrid';
import { Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { DisciplinePicker } from './DisciplinePicker';
import { SwapSheet } from './SwapSheet';
import type { NextUp } from './useNextUp';

// The server lists the reasons in order of importance.
const MAX_REASON_COUNT = 3;

const REASON_LABELS: Record<SuggestionReason, string> = {
  fewest_games: 'Fewest games',
  longest_wait: 'Waited longest',
  latecomer: 'Just arrived',
  new_partners: 'New partners',
  new_opponents: 'New opponents',
  evenly_matched: 'Evenly matched',
};

interface NextUpLineUpProps {
  session: SessionResponse;
  nextUp: NextUp;
  nextMatch: NextMatchResponse;
}

export function NextUpLineUp({ session, nextUp, nextMatch }: NextUpLineUpProps) {
  const { lineUp } = nextUp;
  const [outgoingPlayer, setOutgoingPlayer] = useState<PlayerSummary>();

  return (
    <>
      {lineUp && (
        <LineUpGrid
          lineUp={lineUp}
          sideSize={lineUp.sideA.length}
          roster={session.attendees.map(({ player }) => player)}
          actionLabel="Swap"
          onPlayerPress={setOutgoingPlayer}
        />
      )}
      <Text variant="caption" color="textMuted">
        {formatLineUpCaption(nextUp, nextMatch)}
      </Text>
      <Row wrap justify="space-between" style={{ rowGap: spacing.xs }}>
        <DisciplinePicker value={nextUp.discipline} onChange={nextUp.selectDiscipline} />
        {lineUp && (
          <Text variant="caption" color="textMuted">
            Tap a player to swap
          </Text>
        )}
      </Row>
      {lineUp && outgoingPlayer && (
        <SwapSheet
          sessionId={session.id}
          player={outgoingPlayer}
          lineUp={lineUp}
          queue={nextMatch.queue}
          onSwap={(incomingPlayer) => nextUp.editLineUp(swapPlayers(lineUp, outgoingPlayer, incomingPlayer))}
          onClose={() => setOutgoingPlayer(undefined)}
        />
      )}
    </>
  );
}

function formatLineUpCaption({ isEdited, sideSize, query }: NextUp, { suggestion, queue }: NextMatchResponse): string {
  if (query.isPlaceholderData) return 'Finding a line-up…';
  if (!suggestion) return `Waiting for ${formatCount(2 * sideSize - queue.length, 'more player')} to be free`;
  if (isEdited) return 'Your own line-up';

  const labels = suggestion.reasons.slice(0, MAX_REASON_COUNT).map((reason) => REASON_LABELS[reason]);
  const [firstLabel = 'Next in line', ...otherLabels] = labels;
  return joinDetails(firstLabel, ...otherLabels.map((label) => label.toLowerCase()));
}
