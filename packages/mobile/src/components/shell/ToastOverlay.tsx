import { useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui';
import { createStyles, durations, radii, spacing } from '@/constants/theme';
import { dismissToast, useToastStore } from '@/store/toast';

const TOAST_DURATION_MS = 4000;

export function ToastOverlay() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.normal)}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Pressable accessible={false} onPress={dismissToast}>
        <Banner tone={toast.tone} message={toast.message} />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '75%',
    borderRadius: radii.tile,
    boxShadow: `0 4px 16px -6px ${colors.scrim}`,
  },
}));
