import { View } from 'react-native';

import { createStyles, radii } from '@/constants/theme';

/** Decorative: the text beside it gives the figure. `fraction` is between 0 and 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 7, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
