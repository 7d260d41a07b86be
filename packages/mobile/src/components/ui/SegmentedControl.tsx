import { Pressable, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/constants/theme';

import { OptionScroller, useScrollIntoView } from './OptionScroller';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SegmentedControl<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <OptionScroller role="radiogroup" style={styles.track} contentContainerStyle={styles.segments}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </OptionScroller>
  );
}

function Segment({ label, isSelected, onPress }: OptionProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={useScrollIntoView(isSelected)}
      style={styles.target}
    >
      <View style={[styles.segment, isSelected && styles.selected]}>
        <Text variant="label" color={isSelected ? 'primary' : 'textMuted'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  segments: { flexGrow: 1 },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px -1px ${colors.scrim}` },
}));
