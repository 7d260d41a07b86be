import type { ReactNode } from 'react';

import { Column, IconDisc, type IconName, Text } from '@/components/ui';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function StepHeading({ icon, title, children }: StepHeadingProps) {
  return (
    <>
      <IconDisc icon={icon} size={64} />
      <Column gap="sm">
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="row" weight="400" color="textMuted">
          {children}
        </Text>
      </Column>
    </>
  );
}
