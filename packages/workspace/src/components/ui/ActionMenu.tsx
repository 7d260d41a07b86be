import { Menu } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';
import type { ReactElement } from 'react';

import { getColor } from '@/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface MenuAction {
  label: string;
  icon: string;
  isDestructive?: boolean;
  onClick: () => void;
}

interface ActionMenuProps {
  label: string;
  /** A `false` item is left out, so that an action can be conditional. */
  actions: (MenuAction | false)[];
  /** Replaces the default button with three dots. */
  target?: ReactElement;
}

export function ActionMenu({ label, actions, target }: ActionMenuProps) {
  return (
    <Menu position="bottom-end">
      <Menu.Target>{target ?? <IconButton label={label} icon={mdiDotsHorizontal} />}</Menu.Target>
      <Menu.Dropdown>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <Menu.Item
              key={action.label}
              leftSection={<Icon path={action.icon} />}
              c={action.isDestructive ? getColor('danger') : undefined}
              onClick={action.onClick}
            >
              {action.label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
