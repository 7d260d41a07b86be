import type { PlayerSummary } from '@featherline/shared';

import { PlayerRow } from '@/components/players/PlayerRow';
import { hasPlayer, type LineUp } from '@/components/sessions/lineUp';
import { useSetSittingOut } from '@/components/sessions/useSetSittingOut';
import { Icon, ListRow, RowGroup, Section, Sheet } from '@/components/ui';

interface SwapSheetProps {
  sessionId: string;
  player: PlayerSummary;
  lineUp: LineUp;
  /** The free players, next due first. */
  queue: PlayerSummary[];
  onSwap: (incomingPlayer: PlayerSummary) => void;
  onClose: () => void;
}

export function SwapSheet({ sessionId, player, lineUp, queue, onSwap, onClose }: SwapSheetProps) {
  const setSittingOut = useSetSittingOut(sessionId);
  const waitingPlayers = queue.filter(({ id }) => !hasPlayer(lineUp, id));
  const opponents = lineUp.sideA.some(({ id }) => id === player.id) ? lineUp.sideB : lineUp.sideA;

  function markSittingOut(): void {
    setSittingOut(player.id, true);
    onClose();
  }

  function selectPlayer(incomingPlayer: PlayerSummary): void {
    onSwap(incomingPlayer);
    onClose();
  }

  function renderCandidates(title: string, candidates: PlayerSummary[]) {
    return (
      <Section title={title}>
        <RowGroup>
          {candidates.map((candidate) => (
            <PlayerRow
              key={candidate.id}
              player={candidate}
              trailing={<Icon name="swap" color="primary" />}
              onPress={() => selectPlayer(candidate)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Sheet title={`Swap ${player.name}`} isOpen onClose={onClose}>
      <RowGroup>
        <ListRow icon="pause" title="Sit out" subtitle="Skipped until you bring them back" onPress={markSittingOut} />
      </RowGroup>
      {waitingPlayers.length > 0 && renderCandidates('Next in line', waitingPlayers)}
      {opponents.length > 1 && renderCandidates('Change sides with', opponents)}
    </Sheet>
  );
}
