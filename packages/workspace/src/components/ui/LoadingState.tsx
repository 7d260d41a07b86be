import { Skeleton, Stack, type StackProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Labels the skeleton in `children` for screen readers. */
export function LoadingState({ children = <PageSkeleton /> }: { children?: ReactNode }) {
  return (
    <div role="progressbar" aria-label="Loading">
      {children}
    </div>
  );
}

export function PageSkeleton(stackProps: StackProps) {
  return (
    <Stack gap="sm" {...stackProps}>
      <Skeleton height={64} radius="lg" />
      <Skeleton height={240} radius="lg" />
    </Stack>
  );
}
