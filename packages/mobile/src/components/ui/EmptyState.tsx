import type { Tone } from '@featherline/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <Column gap="sm" style={styles.texts}>
        <Text variant="section" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  texts: { width: '100%', maxWidth: 320 },
  title: { fontSize: 18, lineHeight: 24 },
});
