import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TABS } from '@/constants/tabs';
import { createStyles } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { NavigationItem } from './NavigationItem';

export function TabsLayout() {
  const isTablet = useIsTablet();
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => !isTablet && <BottomTabBar />} />
  );
}

function BottomTabBar() {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} role="tablist" style={styles.bar}>
      {TABS.map((tab) => (
        <NavigationItem key={tab.href} tab={tab} variant="bar" />
      ))}
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
