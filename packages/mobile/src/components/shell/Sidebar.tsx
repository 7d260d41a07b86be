import { breakpoints, LOGO_PATH } from '@featherline/shared';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { TABS } from '@/constants/tabs';
import { createStyles, spacing, useColors } from '@/constants/theme';

import { NavigationItem } from './NavigationItem';

const FULL_WIDTH = 200;
const RAIL_WIDTH = 84;

export function Sidebar() {
  const styles = useStyles();
  const colors = useColors();
  const isFull = useWindowDimensions().width >= breakpoints.fullSidebar;

  return (
    <SafeAreaView edges={['top', 'bottom']} style={[styles.sidebar, { width: isFull ? FULL_WIDTH : RAIL_WIDTH }]}>
      <ScrollView contentContainerStyle={{ paddingHorizontal: isFull ? spacing.md : spacing.sm }}>
        <View style={[styles.logo, !isFull && styles.centered]}>
          <Svg width={24} height={24} viewBox="0 0 24 24">
            <Path d={LOGO_PATH} fill={colors.primary} />
          </Svg>
          {isFull && (
            <Text variant="heading" allowFontScaling={false}>
              Featherline
            </Text>
          )}
        </View>
        <View role="tablist" style={styles.items}>
          {TABS.map((tab) => (
            <NavigationItem key={tab.href} tab={tab} variant={isFull ? 'sidebar' : 'rail'} />
          ))}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    marginVertical: spacing.lg,
  },
  centered: { justifyContent: 'center' },
  items: { gap: spacing.xs },
}));
