import { View } from 'react-native';
import { CodeField, Cursor, useClearByFocusCell } from 'react-native-confirmation-code-field';

import { Text } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
}

export function CodeInput({ value, onChange, isInvalid }: CodeInputProps) {
  const styles = useStyles();
  const [pressHandlers, getCellLayoutHandler] = useClearByFocusCell({ value, setValue: onChange });

  return (
    <CodeField
      {...pressHandlers}
      aria-label="Sign-in code"
      value={value}
      onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
      cellCount={CODE_LENGTH}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          onLayout={getCellLayoutHandler(index)}
          style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}
        >
          <Text variant="title" isNumeric maxFontSizeMultiplier={1.5}>
            {symbol || (isFocused && <Cursor />)}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
