import type { ColorName } from '@featherline/shared';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({ icon, accessibilityLabel, onPress, color = 'text', badgeCount = 0 }: IconButtonProps) {
  return (
    <ScalePressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <View>
        <Icon name={icon} size={icon === 'back' ? 30 : 24} color={color} />
        <CountBadge count={badgeCount} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
