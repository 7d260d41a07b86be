import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

/** Place several in a wrapping `Row`. */
export function StatTile({ value, label }: { value: string | number; label: string }) {
  return (
    <Card accessible style={styles.tile}>
      <Text variant="heading" weight="800" isNumeric style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 0, paddingHorizontal: spacing.xs },
  value: { fontSize: 24, lineHeight: 30 },
});
