import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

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
