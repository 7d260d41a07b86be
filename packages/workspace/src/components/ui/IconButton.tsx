import { ActionIcon, type ActionIconProps } from '@mantine/core';
import type { ComponentProps } from 'react';

import { Icon } from './Icon';

interface IconButtonProps extends ActionIconProps, Pick<ComponentProps<'button'>, 'onClick' | 'ref'> {
  label: string;
  icon: string;
}

export function IconButton({ label, icon, ...buttonProps }: IconButtonProps) {
  return (
    <ActionIcon aria-label={label} title={label} variant="subtle" size="lg" {...buttonProps}>
      <Icon path={icon} size={20} />
    </ActionIcon>
  );
}
