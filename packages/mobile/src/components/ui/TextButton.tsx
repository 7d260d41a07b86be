import { spacing } from '@/constants/theme';

import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function TextButton({ label, onPress, accessibilityLabel }: TextButtonProps) {
  return (
    <ScalePressable aria-label={accessibilityLabel} hitSlop={spacing.lg} onPress={() => onPress()}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </ScalePressable>
  );
}
