import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { getColor } from '@/theme/theme';

import { Banner } from './Banner';

/** A dialog's error and buttons, which stay in view while its content scrolls. */
export function DialogFooter({ error, children }: { error?: ReactNode; children: ReactNode }) {
  return (
    <Stack pos="sticky" bottom={0} mt={-8} mb={-20} pt={8} pb={20} bg={getColor('surface')} style={{ zIndex: 3 }}>
      <Banner tone="danger" message={error} />
      <Group justify="flex-end" gap={8}>
        {children}
      </Group>
    </Stack>
  );
}
