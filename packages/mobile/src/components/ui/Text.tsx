import type { ColorName } from '@featherline/shared';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { typography, useColors } from '@/constants/theme';

// As in the platforms' own type scales, text that is already large grows less than body text.
const MAX_HEADING_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
  /** Tabular figures that never shrink or wrap, for scores and counts. */
  isNumeric?: boolean;
}

export function Text({ variant = 'body', color = 'text', weight, align, isNumeric, style, ...props }: TextProps) {
  const textStyle: TextStyle = {
    ...typography[variant],
    color: useColors()[color],
    textAlign: align,
    flexShrink: isNumeric ? 0 : 1,
    ...(weight && { fontWeight: weight }),
    ...(isNumeric && { fontVariant: ['tabular-nums'] }),
  };
  const isHeading = typography[variant].fontSize >= typography.heading.fontSize && !isNumeric;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      style={[textStyle, style]}
      {...props}
    />
  );
}
