import type { PlayerSummary } from '@featherline/shared';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlayerRow } from '@/components/players/PlayerRow';
import { CARD_PADDING } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOwnPlayerId } from '@/queries/account';
import { openPlayer } from '@/utils/navigation';

import { FollowButton } from './FollowButton';

// With less room for the avatar and name, the button wraps below them.
const MIN_PLAYER_WIDTH = 160;

/** The button is a sibling of the pressable row, because a screen reader cannot reach a nested one. */
export function FollowablePlayerRow({ player }: { player: PlayerSummary }) {
  const { fontScale } = useWindowDimensions();
  const isOwnPlayer = useOwnPlayerId() === player.id;
  if (isOwnPlayer)
    return <PlayerRow isHighlighted player={player} detail="You" onPress={() => openPlayer(player.id)} />;

  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_PLAYER_WIDTH * fontScale }}>
        <PlayerRow player={player} trailing={null} onPress={() => openPlayer(player.id)} />
      </View>
      <FollowButton isCompact variant="secondary" target={{ ...player, type: 'player' }} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  // The negative margin cancels the row's end padding, which widens the name.
  button: { marginLeft: -spacing.md, marginRight: CARD_PADDING, marginVertical: spacing.sm },
});
