import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, radii, sizes, spacing, typography, useInputColorProps } from '@/constants/theme';

import { Field, type FieldProps } from './Field';
import { IsInSheetContext } from './Sheet';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  inputRef?: (input: unknown) => void;
  onBlur?: () => void;
}

export function TextField({ label, hint, error, inputRef, onBlur, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const colorProps = useInputColorProps();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={inputRef}
        aria-label={label}
        {...colorProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form, which focuses the first invalid field on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField inputRef={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
