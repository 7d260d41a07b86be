import { Box, Card, Skeleton, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './RowList.module.css';

/** Groups its children in one card, each as a padded row. A child that is a link is highlighted on hover. */
export function RowList({ children }: { children: ReactNode }) {
  return (
    <Card padding={0} className={classes.list}>
      {children}
    </Card>
  );
}

export function RowText({ title, detail }: { title: ReactNode; detail?: ReactNode }) {
  return (
    <Box flex={1} miw={0} className={classes.text}>
      <Text size="sm" fw={600}>
        {title}
      </Text>
      <Text fz={13} c="dimmed">
        {detail}
      </Text>
    </Box>
  );
}

export function RowListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <RowList>
      {Array.from({ length: rowCount }, (_, index) => (
        <Stack key={index} gap={8}>
          <Skeleton height={14} width="40%" />
          <Skeleton height={12} width="65%" />
        </Stack>
      ))}
    </RowList>
  );
}
