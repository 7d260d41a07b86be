import { type ClubResponse, flattenPages, formatCount, formatOrdinal } from '@featherline/shared';

import { WinCountRow } from '@/components/players/WinCountRow';
import { CardList, EmptyState, ListSkeleton, QueryState, Row, StatTile } from '@/components/ui';
import type { useClubRankingQuery } from '@/queries/clubs';
import { openPlayer } from '@/utils/navigation';

interface RankingTabProps {
  club: ClubResponse;
  rankingQuery: ReturnType<typeof useClubRankingQuery>;
}

export function RankingTab({ club, rankingQuery }: RankingTabProps) {
  return (
    <QueryState query={rankingQuery} skeleton={<ListSkeleton rowCount={6} />} errorTitle="Couldn’t load the ranking">
      {(data) => (
        <CardList
          query={rankingQuery}
          header={
            <Row wrap align="stretch">
              <StatTile value={formatOrdinal(club.rank)} label={`of ${formatCount(club.clubCount, 'club')}`} />
              <StatTile value={club.winCount} label={`Wins in ${club.winCountYear}`} />
            </Row>
          }
          sections={[
            { title: 'Most wins this year', items: flattenPages(data).map((row) => ({ ...row, id: row.player.id })) },
          ]}
          renderItem={(row) => <WinCountRow record={row} onPress={() => openPlayer(row.id)} />}
          emptyState={
            <EmptyState icon="medal" title="No ranking yet" message="Members’ wins this year will show here." />
          }
        />
      )}
    </QueryState>
  );
}
