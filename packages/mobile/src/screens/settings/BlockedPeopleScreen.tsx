import type { PlayerSummary } from '@featherline/shared';

import { BLOCK_EXPLANATION, useBlockActions } from '@/components/moderation/useBlockActions';
import { PlayerRow } from '@/components/players/PlayerRow';
import {
  CardList,
  EmptyState,
  ListSkeleton,
  NavigationBar,
  QueryState,
  Screen,
  SignInGate,
  Text,
  WriteButton,
} from '@/components/ui';
import { useBlockedPlayersQuery } from '@/queries/moderation';

export function BlockedPeopleScreen() {
  const blockedQuery = useBlockedPlayersQuery();

  return (
    <Screen header={<NavigationBar title="Blocked people" />}>
      <SignInGate icon="block" title="Who you’ve blocked" message="Sign in to see and unblock them.">
        <QueryState
          query={blockedQuery}
          skeleton={<ListSkeleton rowCount={3} />}
          errorTitle="Couldn’t load blocked people"
        >
          {(players) => (
            <CardList
              query={blockedQuery}
              sections={[{ items: players }]}
              header={players.length > 0 && <Text color="textMuted">{BLOCK_EXPLANATION}</Text>}
              renderItem={(player) => <BlockedPlayerRow key={player.id} player={player} />}
              emptyState={
                <EmptyState
                  icon="block"
                  title="You haven’t blocked anyone"
                  message="To block someone, open their profile and tap the three dots."
                />
              }
            />
          )}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}

function BlockedPlayerRow({ player }: { player: PlayerSummary }) {
  const { unblockPlayer, isUnblocking } = useBlockActions();
  const unblockButton = (
    <WriteButton
      isCompact
      variant="secondary"
      label="Unblock"
      accessibilityLabel={`Unblock ${player.name}`}
      isBusy={isUnblocking}
      onPress={() => unblockPlayer(player)}
    />
  );
  return <PlayerRow player={player} tag={unblockButton} />;
}
