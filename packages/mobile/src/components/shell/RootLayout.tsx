import { RealtimeContext } from '@featherline/shared';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashBoundary } from '@/components/ui';
import { createStyles } from '@/constants/theme';
import { persistOptions } from '@/queries/persistence';
import { queryClient, realtimeConnection } from '@/queries/queryClient';
import { useAuthStore } from '@/store/auth';

import { ConfirmationDialog } from './ConfirmationDialog';
import { RootNavigator } from './RootNavigator';
import { ToastOverlay } from './ToastOverlay';

export function RootLayout() {
  const styles = useStyles();
  const isSessionRestored = useAuthStore((state) => state.isRestored);

  // Outside `CrashBoundary`, so that the splash screen cannot hide a failure of the first render.
  useEffect(() => {
    if (isSessionRestored) SplashScreen.hide();
  }, [isSessionRestored]);

  // The splash screen stays until the token is known, so that no request goes out as a guest by mistake.
  if (!isSessionRestored) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RealtimeContext value={realtimeConnection}>
          <CrashBoundary>
            <BottomSheetModalProvider>
              <RootNavigator />
            </BottomSheetModalProvider>
          </CrashBoundary>
          <ConfirmationDialog />
          <ToastOverlay />
        </RealtimeContext>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
