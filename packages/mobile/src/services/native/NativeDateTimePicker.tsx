import { formatTime, formatWeekdayDate, getCalendarDate } from '@featherline/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { useColors } from '@/constants/theme';

import { reportError } from '../registry';
import type { DateTimePickerProps } from '../types';

export function NativeDateTimePicker({ mode, label, value, minimumDate, onChange }: DateTimePickerProps) {
  const colors = useColors();
  const pickerProps = { mode, value, minimumDate, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...pickerProps} display="compact" accentColor={colors.primary} accessibilityLabel={label} />
    );
  }

  const valueText = mode === 'date' ? formatWeekdayDate(getCalendarDate(value)) : formatTime(value);
  return (
    <Button
      variant="secondary"
      icon={mode === 'date' ? 'calendar' : 'clock'}
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true, onError: reportError })}
    />
  );
}
