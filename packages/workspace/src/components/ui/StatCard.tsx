import { Card, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function StatCard({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Card py="xs">
      <Text size="xs" fw={500} c="dimmed">
        {label}
      </Text>
      <Text fz={20} fw={800} lh={1.3}>
        {value}
      </Text>
    </Card>
  );
}
