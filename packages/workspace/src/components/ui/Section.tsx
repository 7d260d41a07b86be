import { Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  return (
    <Stack component="section" aria-label={title} gap={8}>
      <Group justify="space-between" gap={8}>
        <Title order={2}>{title}</Title>
        {action}
      </Group>
      {children}
    </Stack>
  );
}
