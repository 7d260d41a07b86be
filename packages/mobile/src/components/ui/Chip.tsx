import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { OptionScroller, useScrollIntoView } from './OptionScroller';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  hasDropdown?: boolean;
}

export function Chip({ label, isSelected, onPress, hasDropdown }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <ScalePressable
      role={hasDropdown ? 'button' : 'checkbox'}
      aria-checked={hasDropdown ? undefined : isSelected}
      aria-label={label}
      onPress={() => onPress()}
      onLayout={useScrollIntoView(isSelected)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, hasDropdown && styles.dropdown]}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {hasDropdown && <Icon name="dropdown" size={18} color={color} />}
      </View>
    </ScalePressable>
  );
}

/** One line of chips that scrolls to the screen's edges. Its parent has the standard gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <OptionScroller style={styles.scroller} contentContainerStyle={styles.row}>
      {children}
    </OptionScroller>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dropdown: { paddingRight: 6 },
  scroller: { marginHorizontal: -spacing.lg },
  row: { gap: 6, paddingHorizontal: spacing.lg },
}));
