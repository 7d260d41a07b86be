import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';

import { useScrollProps } from './useScrollProps';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onOffsetChange?: (offset: number) => void;
}

/** The scrolling body of a screen, with the gutter and a gap between its children. */
export function ScrollContent({ children, onRefresh, onOffsetChange }: ScrollContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollViewRef, contentRef);

  return (
    <ScrollView ref={scrollViewRef} {...useScrollProps(onRefresh, onOffsetChange)}>
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.lg },
});
