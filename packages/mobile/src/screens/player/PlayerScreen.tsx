import type { PlayerResponse } from '@featherline/shared';
import { useState } from 'react';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { QueryState, Screen, TabStrip } from '@/components/ui';
import { usePlayerMatchesQuery, usePlayerQuery } from '@/queries/players';

import { BiographyTab } from './BiographyTab';
import { CareerStatsTab } from './CareerStatsTab';
import { MatchHistoryTab } from './MatchHistoryTab';
import { PlayerHeader } from './PlayerHeader';

const TABS = [
  { value: 'matches', label: 'Matches' },
  { value: 'stats', label: 'Career stats' },
  { value: 'biography', label: 'Biography' },
];

export function PlayerScreen({ playerId, initialTab }: { playerId: string; initialTab?: string }) {
  const playerQuery = usePlayerQuery(playerId);
  const matchesQuery = usePlayerMatchesQuery(playerId);
  const [selectedTab, setSelectedTab] = useState(initialTab);

  const tabs = TABS.filter(({ value }) => value !== 'biography' || playerQuery.data?.bioText);
  const tab = tabs.find(({ value }) => value === selectedTab)?.value ?? 'matches';

  function renderTab(player: PlayerResponse) {
    if (tab === 'stats') return <CareerStatsTab player={player} />;
    if (tab === 'biography' && player.bioText) return <BiographyTab bioText={player.bioText} />;
    return <MatchHistoryTab player={player} query={matchesQuery} />;
  }

  return (
    <Screen
      header={
        <>
          <PlayerHeader player={playerQuery.data} isLoading={playerQuery.isLoading} />
          <TabStrip options={tabs} value={tab} onChange={setSelectedTab} />
        </>
      }
    >
      <QueryState query={playerQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load this player">
        {renderTab}
      </QueryState>
    </Screen>
  );
}
