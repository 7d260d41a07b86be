import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, useContext, useMemo, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { ConnectionBanner } from './ConnectionBanner';
import { CrashBoundary } from './CrashBoundary';
import { DetailPaneContext, IsScrolledContext, ScreenBodyContext } from './screenContext';

interface ScreenProps {
  header?: ReactNode;
  /** A row of buttons that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen and pane: safe areas, connection banner, keyboard avoidance and an error boundary. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isDetailPane = useContext(DetailPaneContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isTablet;
  const [isScrolled, setIsScrolled] = useState(false);

  const screenInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomInset = footer ? 0 : screenInset;
  const body = useMemo(() => ({ bottomInset, setIsScrolled }), [bottomInset]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? -screenInset : 0} style={styles.screen}>
      <View style={[!!header && styles.header, { paddingTop: insets.top }]}>
        {!isDetailPane && <ConnectionBanner />}
        <IsScrolledContext value={isScrolled}>
          <View style={styles.centered}>{header}</View>
        </IsScrolledContext>
      </View>

      <View style={styles.screen}>
        <ScreenBodyContext value={body}>
          <CrashBoundary>{children}</CrashBoundary>
        </ScreenBodyContext>
      </View>

      {!!footer && (
        <View style={[styles.footer, { paddingBottom: screenInset }]}>
          <View style={[styles.centered, styles.footerRow]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg, alignSelf: 'center' },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
