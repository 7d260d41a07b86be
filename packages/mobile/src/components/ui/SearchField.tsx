import { TextInput, View } from 'react-native';

import { createStyles, radii, sizes, spacing, typography, useColors } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

export const SEARCH_DEBOUNCE_MS = 250;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="cancel" color="textMuted" accessibilityLabel="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.row.fontSize,
  },
}));
