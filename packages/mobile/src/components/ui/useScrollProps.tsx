import { useContext, useEffect, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, RefreshControl } from 'react-native';

import { spacing, useColors } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

import { ScreenBodyContext } from './screenContext';

const COLLAPSE_OFFSET = 48;

// With less overflow, the space freed by the header would reset the offset to 0 and expand it again.
const MIN_COLLAPSE_OVERFLOW = 400;

/** What `ScrollContent` and `CardList` share: padding, keyboard handling, pull to refresh and header collapse. */
export function useScrollProps(onRefresh?: () => Promise<unknown>, onOffsetChange?: (offset: number) => void) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const { bottomInset, setIsScrolled } = useContext(ScreenBodyContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => () => setIsScrolled?.(false), [setIsScrolled]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const overflow = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    if (offset <= 0) setIsScrolled?.(false);
    else if (offset > COLLAPSE_OFFSET && overflow > MIN_COLLAPSE_OVERFLOW) setIsScrolled?.(true);
    onOffsetChange?.(offset);
  }

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: { padding: spacing.lg, paddingBottom: spacing.lg + bottomInset },
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && !isOffline}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } as const;
}
