import { formatSideName, joinDetails, type MatchSide } from '@featherline/shared';

import { SideAvatars } from '@/components/matches/SideAvatars';
import { Column, ScalePressable, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { openPlayer } from '@/utils/navigation';

export function LineUp({ side, fill }: { side: MatchSide; fill: boolean }) {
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
        <ScalePressable
          key={player.id}
          role="link"
          hitSlop={spacing.sm}
          onPress={() => openPlayer(player.id)}
          style={{ maxWidth: '100%', paddingVertical: spacing.xs }}
        >
          <Text variant="row" weight="700" align="center">
            {player.name}
          </Text>
        </ScalePressable>
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails(side.seed !== null && `Seed ${side.seed}`, ...affiliations)}
      </Text>
    </Column>
  );
}
