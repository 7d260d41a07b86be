import { useRoom } from '@featherline/shared';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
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

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => realtimeConnection.attachSocket(getServices().createSocket(token)), [token]);
  useRoom(userId && `user:${userId}`);
  usePersonalDataUpdates();

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.row}>
      {isTablet && <Sidebar />}
      <View style={styles.content}>
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.content }}>
          <Stack.Screen name="(tabs)" />
          {/* Not a native modal, which on iOS would cover the toasts and sheets. */}
          <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </View>
      <PushNotifications />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1, backgroundColor: colors.background },
}));
