import {
  type ClubRankingRow,
  type ClubResponse,
  type ColorName,
  flattenPages,
  formatCount,
  formatOrdinal,
} from '@featherline/shared';

import {
  Avatar,
  CardList,
  Column,
  EmptyState,
  Icon,
  ListRow,
  ListSkeleton,
  QueryState,
  Row,
  StatTile,
  Text,
} from '@/components/ui';
import { useOwnPlayerId } from '@/queries/account';
import type { useClubRankingQuery } from '@/queries/clubs';
import { openPlayer } from '@/utils/navigation';

const MEDAL_COLORS: ColorName[] = ['gold', 'silver', 'bronze'];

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
          renderItem={(row) => <RankingRow row={row} />}
          emptyState={
            <EmptyState icon="medal" title="No ranking yet" message="Members’ wins this year will show here." />
          }
        />
      )}
    </QueryState>
  );
}

function RankingRow({ row: { rank, player, played, won } }: { row: ClubRankingRow }) {
  const ownPlayerId = useOwnPlayerId();
  const medalColor = won > 0 && MEDAL_COLORS[rank - 1];

  return (
    <ListRow
      aria-label={`${formatOrdinal(rank)}, ${player.name}, ${formatCount(won, 'win')} from ${played} played`}
      title={player.name}
      subtitle={`${played} played`}
      isHighlighted={player.id === ownPlayerId}
      onPress={() => openPlayer(player.id)}
      leading={
        <Row gap="md">
          <Column align="center" style={{ minWidth: 22 }}>
            {medalColor ? (
              <Icon name="medal" size={22} color={medalColor} />
            ) : (
              <Text variant="row" isNumeric>
                {rank}
              </Text>
            )}
          </Column>
          <Avatar subject={player} />
        </Row>
      }
      trailing={
        <Text variant="heading" isNumeric>
          {won}
        </Text>
      }
    />
  );
}
