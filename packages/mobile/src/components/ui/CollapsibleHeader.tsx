import { type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

import { IsScrolledContext } from './screenContext';
import { HeaderContent } from './ScreenHeader';

// With very large text the header scrolls by itself, so that the body stays reachable.
const MAX_WINDOW_FRACTION = 0.4;

/** Header content that collapses while the screen's body is scrolled. */
export function CollapsibleHeader({ children }: { children: ReactNode }) {
  const isScrolled = useContext(IsScrolledContext);
  const expandedHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const heightStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(isScrolled ? 0 : expandedHeight, { duration: durations.normal }),
  }));

  return (
    <Animated.ScrollView alwaysBounceVertical={false} scrollsToTop={false} style={heightStyle}>
      <HeaderContent>{children}</HeaderContent>
    </Animated.ScrollView>
  );
}
