import { Card, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { getColor } from '@/theme/theme';

import { Banner } from './Banner';

interface ActionBarProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Keeps actions in view at the bottom of the window while the content above them scrolls. */
export function ActionBar({ label, error, children }: ActionBarProps) {
  return (
    <Card
      role="group"
      aria-label={label}
      pos="sticky"
      bottom={16}
      padding="sm"
      shadow="lg"
      style={{ zIndex: 2, gap: 12, borderColor: getColor('primary') }}
    >
      <Banner tone="danger" message={error} />
      <Group gap={8}>
        <Text size="sm" fw={700} flex={1} pl={4}>
          {label}
        </Text>
        {children}
      </Group>
    </Card>
  );
}
