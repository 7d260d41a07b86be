import { Card, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { getColor } from '@/theme/theme';

/** Keeps actions in view at the bottom of the window while the content above them scrolls. */
export function ActionBar({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Card
      role="group"
      aria-label={label}
      pos="sticky"
      bottom={16}
      padding="sm"
      shadow="lg"
      style={{ zIndex: 2, borderColor: getColor('primary') }}
    >
      <Group gap={8}>
        <Text size="sm" fw={700} mr="auto" pl={4}>
          {label}
        </Text>
        {children}
      </Group>
    </Card>
  );
}
