import { tones } from '@featherline/shared';
import { StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { info: 'info', success: 'success', warning: 'warning', danger: 'error' } satisfies Record<
  string,
  IconName
>;

interface BannerProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: keyof typeof ICONS;
}

export function Banner({ message, tone = 'info' }: BannerProps) {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  if (!message) return null;

  return (
    <Row role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <Icon name={ICONS[tone]} size={18} color={foreground} />
      <Text variant="label" color={foreground}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 9, borderRadius: radii.tile },
});
