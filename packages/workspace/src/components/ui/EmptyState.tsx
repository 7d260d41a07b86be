import { type Tone, tones } from '@featherline/shared';
import { Center, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { getColor } from '@/theme/theme';

import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  return (
    <Stack align="center" gap="sm" px="md" py={48} ta="center">
      <Center w={80} h={80} bdrs="50%" bg={getColor(tones[tone].background)}>
        <Icon path={icon} size={40} color={tones[tone].foreground} />
      </Center>
      <Title order={2} fz="lg">
        {title}
      </Title>
      <Text size="sm" c="dimmed" maw={380}>
        {message}
      </Text>
      {action}
    </Stack>
  );
}
