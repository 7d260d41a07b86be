import { LOGO_PATH } from '@featherline/shared';
import { Group, Text } from '@mantine/core';

import { getColor } from '@/theme/theme';

import { Icon } from './Icon';

export function Logo() {
  return (
    <Group gap={8} wrap="nowrap">
      <Icon path={LOGO_PATH} size={24} color="primary" />
      <Text span fz={20} fw={800} lts="-0.02em" c={getColor('text')}>
        Featherline
      </Text>
    </Group>
  );
}
