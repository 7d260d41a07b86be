import { DISCIPLINES, formatPlayerNames, joinDetails, type MatchResponse } from '@featherline/shared';
import { router } from 'expo-router';

import { useIsOwnMatch } from '@/components/matches/useIsOwnMatch';
import { ListRow, Row, RowContainer, RowGroup, Sheet, Text, WriteButton } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import {
  buildSessionMatchRequest,
  cacheMatch,
  useDeleteMatchMutation,
  useFinishAsOneGameMutation,
} from '@/queries/sessionMatches';
import { requestConfirmation } from '@/store/confirmation';
import { openMatch } from '@/utils/navigation';

const BUTTON_STYLE = { flexGrow: 1 };

interface MatchActionProps {
  sessionId: string;
  match: MatchResponse;
}

function openMatchForm({ sessionId, match }: MatchActionProps): void {
  cacheMatch(match);
  router.push(`/sessions/${sessionId}/matches/${match.id}`);
}

/** The host's buttons below a match that has no winner yet. */
export function OpenMatchActions({ sessionId, match }: MatchActionProps) {
  const isOwnMatch = useIsOwnMatch(match);
  const finishAsOneGame = useFinishAsOneGameMutation(sessionId);
  const finishRequest = { ...buildSessionMatchRequest(sessionId, match.id), body: { version: match.version } };

  return (
    <RowContainer isHighlighted={isOwnMatch} style={{ paddingTop: 0 }}>
      <Row wrap>
        <WriteButton
          isCompact
          label={match.games.length === 0 ? 'Enter score' : 'Add next game'}
          onPress={() => openMatchForm({ sessionId, match })}
          style={BUTTON_STYLE}
        />
        {match.games.length === 1 && (
          <WriteButton
            isCompact
            variant="secondary"
            label="Finish as one game"
            isBusy={finishAsOneGame.isPending}
            onPress={() => finishAsOneGame.mutate(finishRequest)}
            style={BUTTON_STYLE}
          />
        )}
      </Row>
    </RowContainer>
  );
}

export function MatchSheet({ sessionId, match, onClose }: MatchActionProps & { onClose: () => void }) {
  const { guardWrite } = useWriteGuard();
  const deleteMatch = useDeleteMatchMutation();

  function openDetails(): void {
    onClose();
    openMatch(match.id);
  }

  function editMatch(): void {
    onClose();
    openMatchForm({ sessionId, match });
  }

  async function confirmAndDelete(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: 'Delete this match?',
      message: 'It will no longer count in the summary or in the players’ records.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMatch.mutate(buildSessionMatchRequest(sessionId, match.id));
  }

  return (
    <Sheet title={joinDetails(DISCIPLINES[match.discipline].label, match.court)} isOpen onClose={onClose}>
      <Text color="textMuted">{`${formatPlayerNames(match.sideA)} v ${formatPlayerNames(match.sideB)}`}</Text>
      <RowGroup>
        <ListRow icon="scoreboard" title="Match details" onPress={openDetails} />
        <ListRow icon="edit" title="Edit score or players" onPress={() => guardWrite(editMatch)} />
        <ListRow icon="delete" title="Delete match" titleColor="danger" onPress={() => guardWrite(confirmAndDelete)} />
      </RowGroup>
    </Sheet>
  );
}
