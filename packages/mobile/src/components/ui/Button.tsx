import type { ColorName } from '@featherline/shared';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const COMPACT_HEIGHT = 36;
const BORDER_WIDTH = 1;

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  onBrand: { foreground: 'brand', background: 'onBrand' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but still calls `onPress`, which says why. */
  isDimmed?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, isBusy, isDisabled } = props;
  const { foreground, background } = VARIANT_COLORS[variant];
  const colors = useColors();

  return (
    <ScalePressable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? (sizes.touchTarget - COMPACT_HEIGHT) / 2 : 0}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[variant === 'secondary' ? 'border' : background] },
        isCompact && styles.compact,
        props.fill && styles.fill,
        (isDisabled || props.isDimmed) && styles.dimmed,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 16 : 18} color={foreground} />}
      <Text variant={isCompact ? 'label' : 'row'} weight="700" color={foreground} align="center">
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: spacing.md - BORDER_WIDTH, borderRadius: radii.tile },
  fill: { flex: 1 },
  dimmed: { opacity: 0.45 },
});
