import { tones } from '@featherline/shared';
import { Group, Text } from '@mantine/core';
import { mdiAlertCircleOutline, mdiAlertOutline, mdiCheckCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { getColor } from '@/theme/theme';

import { Icon } from './Icon';

const ICONS = {
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

interface BannerProps {
  /** Nothing is rendered without a message. */
  message: ReactNode;
  tone?: keyof typeof ICONS;
  action?: ReactNode;
}

export function Banner({ message, tone = 'info', action }: BannerProps) {
  if (!message) return null;

  const { foreground, background } = tones[tone];
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="xs"
      px="sm"
      py="xs"
      bdrs="md"
      bg={getColor(background)}
      c={getColor(foreground)}
    >
      <Icon path={ICONS[tone]} />
      <Text component="div" size="sm" fw={600} flex="1 1 12rem">
        {message}
      </Text>
      {action}
    </Group>
  );
}
