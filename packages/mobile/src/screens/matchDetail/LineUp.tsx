import { formatSideName, joinDetails, type MatchSide, type PlayerSummary } from '@featherline/shared';

import { SideAvatars } from '@/components/matches/SideAvatars';
import { Column, Icon, Row, ScalePressable, Tag, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { openPlayer } from '@/utils/navigation';

interface LineUpProps {
  side: MatchSide;
  isServing: boolean;
  /** Null in 3v3, where only the serving side is tracked. */
  serverId: string | null | undefined;
  fill: boolean;
}

export function LineUp({ side, isServing, serverId, fill }: LineUpProps) {
  const affiliations = new Set(side.players.map((player) => player.clubName ?? player.nationality));

  return (
    <Column fill={fill} align="center">
      <Column style={{ marginBottom: spacing.xs }}>
        <SideAvatars side={side} size={side.players.length > 2 ? 40 : 56} />
      </Column>
      {side.players.length === 0 && (
        <Text variant="row" align="center" color={side.entryId ? 'text' : 'textMuted'}>
          {formatSideName(side)}
        </Text>
      )}
      {side.players.map((player) => (
        <PlayerLink key={player.id} player={player} isServing={isServing && player.id === serverId} />
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails(side.seed !== null && `Seed ${side.seed}`, ...affiliations)}
      </Text>
      {isServing && !serverId && <Tag tone="primary" label="Serving" />}
    </Column>
  );
}

function PlayerLink({ player, isServing }: { player: PlayerSummary; isServing: boolean }) {
  return (
    <ScalePressable
      role="link"
      aria-label={isServing ? `${player.name}, serving` : player.name}
      hitSlop={spacing.sm}
      onPress={() => openPlayer(player.id)}
      style={{ maxWidth: '100%', paddingVertical: spacing.xs }}
    >
      <Row gap="xs">
        <Text variant="row" weight="700" align="center">
          {player.name}
        </Text>
        {isServing && <Icon name="shuttle" size={16} color="primary" />}
      </Row>
    </ScalePressable>
  );
}
