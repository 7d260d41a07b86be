import { type Tone, tones } from '@featherline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '@/constants/theme';

import { Pulse } from './Pulse';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  leading?: ReactNode;
}

export function Tag({ label, tone = 'neutral', leading }: TagProps) {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {leading}
      <Text variant="tag" color={tones[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

export function LiveTag() {
  const backgroundColor = useColors().danger;
  return <Tag label="LIVE" tone="danger" leading={<Pulse style={[styles.dot, { backgroundColor }]} />} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
