import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useColorScheme } from 'react-native';

import { radii, sizes, spacing, useColors } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/types';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps) {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const texts = { date: format(value, INPUT_PATTERNS.date), time: format(value, INPUT_PATTERNS.time) };

  function updateValue(text: string): void {
    const { date, time } = mode === 'date' ? { ...texts, date: text } : { ...texts, time: text };
    const parsedValue = parse(`${date} ${time}`, `${INPUT_PATTERNS.date} ${INPUT_PATTERNS.time}`, value);
    if (isValid(parsedValue)) onChange(parsedValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={texts[mode]}
      onChange={(event) => updateValue(event.target.value)}
      style={{
        colorScheme,
        minHeight: sizes.button,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.card,
        background: colors.surfaceMuted,
        color: colors.primary,
        fontSize: 15,
        fontWeight: 600,
      }}
    />
  );
}
