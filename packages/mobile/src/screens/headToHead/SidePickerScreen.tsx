import type { PlayerSummary } from '@featherline/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PlayerPicker, PlayerResults, PlayerSearchResults } from '@/components/players/PlayerPicker';
import { PlayerRow } from '@/components/players/PlayerRow';
import { PopularPlayers } from '@/components/players/PopularPlayers';
import {
  Button,
  HeaderContent,
  NavigationBar,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Tag,
} from '@/components/ui';
import { useOwnPlayerId } from '@/queries/account';
import { useFollowedPlayersQuery } from '@/queries/follows';
import { usePlayerQuery } from '@/queries/players';
import { showToast } from '@/store/toast';
import { isEmptyList } from '@/utils/lists';

import { buildComparisonParams, parseComparison } from './comparison';

type RowRenderer = (player: PlayerSummary) => ReactNode;

/** Picks the players of one side, and returns to the comparison as soon as the side is complete. */
export function SidePickerScreen() {
  const params = useLocalSearchParams();
  const comparison = parseComparison(params);
  const { sideSize } = comparison;
  const side = params.side === 'sideB' ? 'sideB' : 'sideA';
  const opponentIds = side === 'sideA' ? comparison.sideB : comparison.sideA;
  const [selectedIds, setSelectedIds] = useState(sideSize > 1 ? comparison[side] : []);

  function addPlayer(playerId: string): void {
    const playerIds = [...selectedIds, playerId];
    if (playerIds.length < sideSize) setSelectedIds(playerIds);
    else if (playerIds.length > sideSize) showToast('This side is full. Remove a player first.', 'warning');
    else
      router.dismissTo({
        pathname: '/head-to-head',
        params: buildComparisonParams({ ...comparison, [side]: playerIds }),
      });
  }

  function removePlayer(playerId: string): void {
    setSelectedIds(selectedIds.filter((id) => id !== playerId));
  }

  function renderRow(player: PlayerSummary) {
    if (opponentIds.includes(player.id))
      return <PlayerRow key={player.id} player={player} tag={<Tag label="Other side" />} />;

    const isSelected = selectedIds.includes(player.id);
    const togglePlayer = () => (isSelected ? removePlayer(player.id) : addPlayer(player.id));
    return <PlayerRow key={player.id} role="checkbox" player={player} isSelected={isSelected} onPress={togglePlayer} />;
  }

  const header = (
    <>
      <NavigationBar backIcon="close" title={sideSize === 1 ? 'Choose a player' : `Choose ${sideSize} players`} />
      {selectedIds.length > 0 && (
        <HeaderContent>
          <Row wrap>
            {selectedIds.map((playerId) => (
              <SelectedPlayerButton key={playerId} playerId={playerId} onRemove={() => removePlayer(playerId)} />
            ))}
          </Row>
        </HeaderContent>
      )}
    </>
  );

  return (
    <Screen header={header}>
      {/* The key clears the search and the scroll offset for the next player. */}
      <ScrollContent key={selectedIds.length}>
        <PlayerPicker
          suggestions={<SuggestedPlayers renderRow={renderRow} />}
          renderResults={(query) => <PlayerSearchResults query={query} renderRow={renderRow} />}
        />
      </ScrollContent>
    </Screen>
  );
}

function SelectedPlayerButton({ playerId, onRemove }: { playerId: string; onRemove: () => void }) {
  const name = usePlayerQuery(playerId).data?.name ?? 'Player';
  return (
    <Button
      isCompact
      variant="secondary"
      icon="close"
      label={name}
      accessibilityLabel={`Remove ${name}`}
      onPress={onRemove}
    />
  );
}

function SuggestedPlayers({ renderRow }: { renderRow: RowRenderer }) {
  const ownPlayerId = useOwnPlayerId();
  return (
    <>
      {ownPlayerId && <PersonalSuggestions ownPlayerId={ownPlayerId} renderRow={renderRow} />}
      <PopularPlayers renderRow={renderRow} />
    </>
  );
}

function PersonalSuggestions({ ownPlayerId, renderRow }: { ownPlayerId: string; renderRow: RowRenderer }) {
  const ownPlayer = usePlayerQuery(ownPlayerId).data;
  const followedQuery = useFollowedPlayersQuery();

  return (
    <>
      {ownPlayer && (
        <Section title="You">
          <RowGroup>{renderRow(ownPlayer)}</RowGroup>
        </Section>
      )}
      {!isEmptyList(followedQuery.data) && (
        <Section title="Following">
          <PlayerResults query={followedQuery} renderRow={renderRow} />
        </Section>
      )}
    </>
  );
}
