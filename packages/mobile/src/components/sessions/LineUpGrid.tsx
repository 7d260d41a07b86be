import type { PlayerSummary } from '@featherline/shared';
import { View } from 'react-native';

import { Avatar, Column, Icon, Row, ScalePressable, Text } from '@/components/ui';
import { createStyles, radii, sizes, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { formatShortName, type LineUp } from './lineUp';

const SLOT_MARGIN = 3;

interface LineUpGridProps {
  lineUp: LineUp;
  sideSize: number;
  /** Everyone at the session, to tell namesakes apart. */
  roster: PlayerSummary[];
  /** What a press does, for screen readers, such as "Swap". */
  actionLabel: string;
  onPlayerPress: (player: PlayerSummary) => void;
}

export function LineUpGrid({ lineUp, sideSize, roster, actionLabel, onPlayerPress }: LineUpGridProps) {
  const styles = useStyles();
  const isStacked = useIsNarrowLayout();
  const Layout = isStacked ? Column : Row;

  function renderSlot(player: PlayerSummary | undefined, slotIndex: number) {
    if (!player) {
      return (
        <View key={slotIndex} style={[styles.slot, styles.emptySlot]}>
          <Icon name="person" size={18} />
        </View>
      );
    }
    return (
      <ScalePressable
        key={slotIndex}
        aria-label={`${actionLabel} ${player.name}`}
        onPress={() => onPlayerPress(player)}
      >
        <View style={[styles.slot, styles.filledSlot]}>
          <Avatar subject={player} size={26} />
          <Text weight="600">{formatShortName(player, roster)}</Text>
        </View>
      </ScalePressable>
    );
  }

  function renderSide(players: PlayerSummary[]) {
    const slots = Array.from({ length: sideSize }, (_, slotIndex) => players[slotIndex]);
    return <Column fill={!isStacked}>{slots.map(renderSlot)}</Column>;
  }

  return (
    <Layout>
      {renderSide(lineUp.sideA)}
      <Text variant="caption" color="textMuted" align="center" accessibilityLabel="against">
        v
      </Text>
      {renderSide(lineUp.sideB)}
    </Layout>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget - 2 * SLOT_MARGIN,
    marginVertical: SLOT_MARGIN,
    padding: 6,
    borderRadius: radii.sheet,
  },
  filledSlot: { paddingRight: spacing.md, backgroundColor: colors.surfaceMuted },
  emptySlot: { justifyContent: 'center', borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
