import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/constants/theme';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 9;

/** Sits on the top right corner of its parent, whose accessibility label should include the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tag" color="onPrimary" isNumeric allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.sm,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
