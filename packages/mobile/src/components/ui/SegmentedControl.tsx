import { Pressable, ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/constants/theme';

import { Text } from './Text';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'primary' : 'textMuted'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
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
