import { Pressable } from 'react-native';

import { createStyles, sizes, spacing } from '@/constants/theme';

import { OptionScroller, useScrollIntoView } from './OptionScroller';
import type { ChoiceProps, OptionProps } from './SegmentedControl';
import { Text } from './Text';

/** Underlined tabs, placed last in a screen's header. */
export function TabStrip<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <OptionScroller role="tablist" contentContainerStyle={styles.tabs}>
      {options.map((option) => (
        <Tab
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </OptionScroller>
  );
}

function Tab({ label, isSelected, onPress }: OptionProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={useScrollIntoView(isSelected)}
      style={({ pressed }) => [styles.tab, isSelected && styles.selected, pressed && styles.pressed]}
    >
      <Text weight="600" color={isSelected ? 'primary' : 'textMuted'}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
