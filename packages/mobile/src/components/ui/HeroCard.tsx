import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { createStyles, radii, spacing, useColors } from '@/constants/theme';

// A court to scale, in units of 5 cm.
const COURT_LINES = 'M0 0H268V122H0ZM0 9H268M0 113H268M15 0V122M253 0V122M94 0V122M174 0V122M0 61H94M174 61H268';
const NET_LINE = 'M134 0V122';

/** The solid block for an event's identity or for "act now". Text inside it uses `onBrand`. */
export function HeroCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.card}>
      <View style={styles.court}>
        <Svg width={230} height={200}>
          <G
            transform="translate(6 36) rotate(-24)"
            fill="none"
            stroke={colors.onBrand}
            strokeOpacity={0.16}
            strokeWidth={2}
          >
            <Path d={COURT_LINES} />
            <Path d={NET_LINE} strokeDasharray="4 4" />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { overflow: 'hidden', gap: spacing.sm, padding: 18, borderRadius: radii.card, backgroundColor: colors.brand },
  court: { position: 'absolute', top: 0, right: 0 },
}));
