import { Pressable, ScrollView } from 'react-native';

import { createStyles, sizes, spacing } from '@/constants/theme';

import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';

/** Underlined tabs, placed last in a screen's header. */
export function TabStrip<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.tab, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <Text weight="600" color={isSelected ? 'primary' : 'textMuted'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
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
