import { View } from 'react-native';

import { Avatar, Column, IconDisc, ScalePressable, Skeleton, Text, TextButton } from '@/components/ui';
import { createStyles, radii, sizes, spacing } from '@/constants/theme';
import { usePlayerQuery } from '@/queries/players';
import { openPlayer } from '@/utils/navigation';

import { type Comparison, openSidePicker, SIDE_LABELS, type SideKey } from './comparison';

const AVATAR_SIZES = [56, 46, 36];

interface ComparedSideProps {
  comparison: Comparison;
  side: SideKey;
  fill: boolean;
}

export function ComparedSide({ comparison, side, fill }: ComparedSideProps) {
  const styles = useStyles();
  const playerIds = comparison[side];
  const slots = Array.from({ length: comparison.sideSize }, (_, index) => playerIds[index]);
  const actionLabel = getActionLabel(comparison.sideSize - playerIds.length);
  const pickPlayers = () => openSidePicker(comparison, side);

  return (
    <Column fill={fill} align="center">
      <ScalePressable aria-hidden tabIndex={-1} onPress={pickPlayers} style={styles.avatars}>
        {slots.map((playerId, index) => (
          <View key={playerId ?? index} style={[styles.avatar, index > 0 && styles.overlapping]}>
            {playerId ? (
              <PlayerAvatar playerId={playerId} size={AVATAR_SIZES[slots.length - 1]} />
            ) : (
              <IconDisc icon="addPerson" tone="neutral" size={AVATAR_SIZES[slots.length - 1]} />
            )}
          </View>
        ))}
      </ScalePressable>
      {playerIds.map((playerId) => (
        <PlayerName key={playerId} playerId={playerId} />
      ))}
      <ScalePressable aria-label={`${actionLabel}, ${SIDE_LABELS[side]}`} onPress={pickPlayers} style={styles.action}>
        <Text variant="label" color="primary" align="center">
          {actionLabel}
        </Text>
      </ScalePressable>
    </Column>
  );
}

function getActionLabel(emptySlotCount: number): string {
  if (emptySlotCount === 0) return 'Change';
  return emptySlotCount === 1 ? 'Choose player' : 'Choose players';
}

function PlayerAvatar({ playerId, size }: { playerId: string; size?: number }) {
  const player = usePlayerQuery(playerId).data;
  return player ? <Avatar subject={player} size={size} /> : <IconDisc icon="person" tone="neutral" size={size} />;
}

function PlayerName({ playerId }: { playerId: string }) {
  const styles = useStyles();
  const { data: player, isError, refetch } = usePlayerQuery(playerId);

  if (!player) {
    return (
      <View style={styles.placeholder}>
        {isError ? <TextButton label="Reload name" onPress={refetch} /> : <Skeleton width={80} />}
      </View>
    );
  }
  return (
    <ScalePressable role="link" onPress={() => openPlayer(playerId)} style={styles.name}>
      <Text variant="row" weight="700" align="center">
        {player.name}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createStyles((colors) => ({
  avatars: { flexDirection: 'row', marginBottom: spacing.xs },
  avatar: { borderWidth: 2, borderColor: colors.surface, borderRadius: radii.pill },
  overlapping: { marginLeft: -spacing.md },
  name: { maxWidth: '100%', paddingVertical: 2 },
  placeholder: { paddingVertical: 6 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: 'auto' },
}));
