import { formatCalendarDate, type Tone, tones } from '@featherline/shared';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '@/constants/theme';

import { Text } from './Text';

interface DateTileProps {
  calendarDate: string;
  caption?: 'month' | 'weekday';
  tone?: Tone;
}

export function DateTile({ calendarDate, caption = 'month', tone = 'neutral' }: DateTileProps) {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="tag" color={foreground} maxFontSizeMultiplier={1.4}>
        {formatCalendarDate(calendarDate, caption === 'month' ? 'MMM' : 'EEE').toUpperCase()}
      </Text>
      <Text variant="heading" weight="800" color={foreground} isNumeric maxFontSizeMultiplier={1.4} style={styles.day}>
        {formatCalendarDate(calendarDate, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  day: { lineHeight: 22 },
});
