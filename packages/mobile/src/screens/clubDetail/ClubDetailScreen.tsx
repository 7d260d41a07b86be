import { useState } from 'react';

import { ListSkeleton, NavigationBar, QueryState, Screen, TabStrip } from '@/components/ui';
import { useClubQuery, useClubRankingQuery, useClubUpdates } from '@/queries/clubs';

import { ClubHeader } from './ClubHeader';
import { MembersTab } from './MembersTab';
import { RankingTab } from './RankingTab';

const TABS = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'members', label: 'Members' },
];

export function ClubDetailScreen({ clubId }: { clubId: string }) {
  const clubQuery = useClubQuery(clubId);
  const rankingQuery = useClubRankingQuery(clubId);
  const [tab, setTab] = useState('ranking');
  useClubUpdates();

  const header = (
    <>
      {clubQuery.data ? <ClubHeader club={clubQuery.data} /> : <NavigationBar title="Club" />}
      <TabStrip options={TABS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen header={header}>
      <QueryState query={clubQuery} skeleton={<ListSkeleton rowCount={6} />} errorTitle="Couldn’t load this club">
        {(club) =>
          tab === 'ranking' ? <RankingTab club={club} rankingQuery={rankingQuery} /> : <MembersTab club={club} />
        }
      </QueryState>
    </Screen>
  );
}
