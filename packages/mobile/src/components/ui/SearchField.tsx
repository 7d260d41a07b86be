import { TextInput, View } from 'react-native';

import { createStyles, radii, sizes, spacing, typography, useInputColorProps } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** For use on the page's background rather than in a header. */
  isOutlined?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus, isOutlined }: SearchFieldProps) {
  const styles = useStyles();
  const colorProps = useInputColorProps();

  return (
    <View style={[styles.field, isOutlined && styles.outlined]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        {...colorProps}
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
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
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
