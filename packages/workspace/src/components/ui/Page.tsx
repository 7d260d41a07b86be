import { Group, Stack, Text, Title } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import type { ReactNode } from 'react';

import { Banner } from './Banner';
import classes from './Page.module.css';

interface PageProps {
  title: string;
  /** Shown above the title, usually the event's name. */
  caption?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, caption, actions, children }: PageProps) {
  const { online } = useNetwork();

  return (
    <>
      <title>{`${title} · ${caption ?? 'Featherline'}`}</title>
      <Group className={classes.header} justify="space-between" gap="sm">
        <div>
          <Text size="xs" fw={500} c="dimmed">
            {caption}
          </Text>
          <Title>{title}</Title>
        </div>
        <Group gap={8}>{actions}</Group>
      </Group>
      <Stack className={classes.body}>
        {!online && <Banner tone="warning" message="Offline. Changes can’t be saved until you reconnect." />}
        {children}
      </Stack>
    </>
  );
}
