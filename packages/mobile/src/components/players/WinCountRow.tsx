import { type ColorName, formatCount, formatOrdinal, type PlayerSummary } from '@featherline/shared';

import { Avatar, Column, Icon, ListRow, Row, Text } from '@/components/ui';
import { useOwnPlayerId } from '@/queries/account';

const MEDAL_COLORS: ColorName[] = ['gold', 'silver', 'bronze'];

interface WinCountRowProps {
  record: { player: PlayerSummary; played: number; won: number; rank?: number };
  onPress?: () => void;
}

export function WinCountRow({ record: { player, played, won, rank }, onPress }: WinCountRowProps) {
  const description = `${player.name}, ${formatCount(won, 'win')} from ${played} played`;

  return (
    <ListRow
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={rank ? `${formatOrdinal(rank)}, ${description}` : description}
      title={player.name}
      subtitle={`${played} played`}
      isHighlighted={player.id === useOwnPlayerId()}
      onPress={onPress}
      leading={
        <Row gap="md">
          {rank !== undefined && <RankMarker rank={rank} winCount={won} />}
          <Avatar subject={player} />
        </Row>
      }
      trailing={
        <Text variant="heading" color={won > 0 ? 'text' : 'textMuted'} isNumeric>
          {won}
        </Text>
      }
    />
  );
}

function RankMarker({ rank, winCount }: { rank: number; winCount: number }) {
  const medalColor = winCount > 0 && MEDAL_COLORS[rank - 1];

  return (
    <Column align="center" style={{ minWidth: 22 }}>
      {medalColor ? (
        <Icon name="medal" size={22} color={medalColor} />
      ) : (
        <Text variant="row" isNumeric>
          {rank}
        </Text>
      )}
    </Column>
  );
}
