import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';

import { useScrollProps } from './useScrollProps';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onOffsetChange?: (offset: number) => void;
}

/** The scrolling body of a screen, with the gutter and a gap between its children. */
export function ScrollContent({ children, onRefresh, onOffsetChange }: ScrollContentProps) {
  return (
    <ScrollView {...useScrollProps(onRefresh, onOffsetChange)}>
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.lg },
});
