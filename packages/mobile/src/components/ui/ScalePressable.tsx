import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

const PRESSED_SCALE = 0.97;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

export function ScalePressable({ role = 'button', style, ...props }: ScalePressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      style={[style, scaleStyle]}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durations.fast }))}
      onPressOut={() => scale.set(withTiming(1, { duration: durations.fast }))}
      {...props}
    />
  );
}
