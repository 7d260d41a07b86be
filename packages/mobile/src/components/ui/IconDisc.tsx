import { type Tone, tones } from '@featherline/shared';

import { radii, useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 40 }: IconDiscProps) {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Column>
  );
}
