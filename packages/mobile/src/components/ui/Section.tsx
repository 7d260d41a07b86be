import type { ReactNode } from 'react';

import { spacing } from '@/constants/theme';

import { Column, Row } from './Layout';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function TextButton({ label, onPress, accessibilityLabel }: TextButtonProps) {
  return (
    <ScalePressable aria-label={accessibilityLabel} hitSlop={spacing.lg} onPress={() => onPress()}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </ScalePressable>
  );
}

interface SectionProps {
  title: string;
  action?: TextButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}
