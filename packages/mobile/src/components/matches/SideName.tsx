import { formatSideName, type MatchSide } from '@featherline/shared';
import { Pressable, StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { openPlayer } from '@/utils/navigation';

// The longest name that fits beside three games on a bracket card.
const MAX_FULL_NAME_LENGTH = 14;

interface SideNameProps {
  side: MatchSide;
  isWinner?: boolean;
  isLoser?: boolean;
  hasPlayerLinks?: boolean;
}

export function SideName({ side, isWinner, isLoser, hasPlayerLinks }: SideNameProps) {
  const isUnknown = side.players.length === 0 && !side.entryId;
  const textProps: TextProps = {
    variant: hasPlayerLinks ? 'label' : 'row',
    weight: isWinner ? '700' : '500',
    style: styles.name,
    color: isLoser || isUnknown ? 'textMuted' : 'text',
  };
  const seed = side.seed !== null && <Text variant="caption" color="textMuted">{`\u00A0\u202F${side.seed}`}</Text>;

  if (!hasPlayerLinks || side.label || isUnknown) {
    return (
      <Text {...textProps}>
        {formatSideName(side)}
        {seed}
      </Text>
    );
  }

  return side.players.map((player, index) => (
    <Pressable
      key={player.id}
      role="link"
      aria-label={player.name}
      hitSlop={spacing.xs}
      onPress={() => openPlayer(player.id)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text {...textProps}>
        {(player.name.length > MAX_FULL_NAME_LENGTH && player.shortName) || player.name}
        {index === 0 && seed}
      </Text>
    </Pressable>
  ));
}

const styles = StyleSheet.create({
  name: { letterSpacing: -0.2 },
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  pressed: { opacity: 0.5 },
});
