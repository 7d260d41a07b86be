import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const CenterOptionContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** One line of options that scrolls horizontally. Each option is a direct child and calls `useScrollIntoView`. */
export function OptionScroller({ children, style, ...props }: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const isMotionReduced = useReducedMotion();

  const centerOption = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x + (width - viewportWidth) / 2), animated: !isMotionReduced }),
    [viewportWidth, isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={[styles.scroller, style]}
      {...props}
    >
      <CenterOptionContext value={viewportWidth > 0 ? centerOption : null}>{children}</CenterOptionContext>
    </ScrollView>
  );
}

/** Returns an option's `onLayout` handler. While `isSelected`, the enclosing `OptionScroller`, if any, centres it. */
export function useScrollIntoView(isSelected: boolean): (event: LayoutChangeEvent) => void {
  const centerOption = useContext(CenterOptionContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isSelected && layout) centerOption?.(layout);
  }, [isSelected, layout, centerOption]);

  return ({ nativeEvent }) => setLayout(nativeEvent.layout);
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
});
