import { useRoom } from '@featherline/shared';
import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { Linking, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useProfileQuery } from '@/queries/account';
import { usePersonalDataUpdates } from '@/queries/personalArea';
import { realtimeConnection } from '@/queries/queryClient';
import { getServices } from '@/services/registry';
import { useAuthStore } from '@/store/auth';

import { PushNotifications } from './PushNotifications';
import { Sidebar } from './Sidebar';

export function RootNavigator() {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const token = useAuthStore((state) => state.token);
  const userId = useProfileQuery().data?.id;

  useEffect(() => realtimeConnection.attachSocket(getServices().createSocket(token)), [token]);
  useRoom(userId && `user:${userId}`);
  usePersonalDataUpdates();
  useDismissSheetsOnDeepLink();

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.row}>
      {isTablet && <Sidebar />}
      <View style={styles.content}>
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.content }}>
          <Stack.Screen name="(tabs)" />
          {/* Not a native modal, which on iOS would cover the toasts and sheets. */}
          <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
          {/* On iOS a swipe would close the workspace instead of going back a page in it. */}
          <Stack.Screen name="organise" options={{ gestureEnabled: false }} />
        </Stack>
      </View>
      <PushNotifications />
    </SafeAreaView>
  );
}

/** Sheets are rendered above the navigator, so an open one would cover the linked screen. */
function useDismissSheetsOnDeepLink(): void {
  const { dismissAll } = useBottomSheetModal();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', dismissAll);
    return () => subscription.remove();
  }, [dismissAll]);
}

const useStyles = createStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1, backgroundColor: colors.background },
}));
