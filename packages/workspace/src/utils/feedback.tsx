import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

import { getColor } from '@/theme/theme';

export function showToast(message: string, tone: 'success' | 'warning' | 'danger' = 'success'): void {
  notifications.show({
    message,
    color: getColor(tone),
    withBorder: true,
    closeButtonProps: { 'aria-label': 'Dismiss' },
  });
}

interface ConfirmationOptions {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a confirmation dialog and resolves with the user's answer. */
export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) =>
    modals.openConfirmModal({
      title,
      children: (
        <Text component="div" size="sm" c="dimmed">
          {message}
        </Text>
      ),
      labels: { confirm: confirmLabel, cancel: cancelLabel },
      confirmProps: { variant: isDestructive ? 'danger' : 'filled' },
      cancelProps: { variant: 'light' },
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    }),
  );
}
